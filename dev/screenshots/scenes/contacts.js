import { fillField, pressButton } from '../../pageActions';

const scrollToEnd = (page, text) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());

async function captureEmpty(page, capture) {
  await capture('list');
  await pressButton(page, 'Add');
  await pressButton(page, 'Save');
  await capture('name-missing');
}

async function captureList(page, capture) {
  await capture('all');
  await pressButton(page, 'Client');
  await capture('filtered');
  await pressButton(page, 'All');
  await fillField(page, 'Search contacts', 'zurich');
  await capture('no-results');
  await pressButton(page, 'Clear search');
  await page.getByRole('button', { name: /^Mara/ }).click({ delay: 900 });
  await page.getByRole('checkbox', { name: /^Dana/ }).click();
  await capture('selection');
  await pressButton(page, 'Export');
  await capture('export');
  await pressButton(page, 'Export');
  await capture('export-destination');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Tags');
  await pressButton(page, 'Add tag');
  await capture('tag-picker');
  await pressButton(page, 'New tag');
  await fillField(page, 'Name', 'Mentor');
  await capture('new-tag');
}

async function captureDetail(page, capture) {
  await pressButton(page, /^Dana/);
  await capture('contact');
  await pressButton(page, 'View the card full screen');
  await capture('card');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add to phone contacts');
  await capture('added');
  await pressButton(page, 'In phone contacts');
  await capture('add-again');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete contact');
  await capture('delete');
}

async function captureFind(page, capture) {
  await fillField(page, 'Search contacts', 'jonas');
  await capture('search');
  await fillField(page, 'Search contacts', 'harbuor');
  await capture('typo');
  await pressButton(page, 'Clear search text');
  await pressButton(page, /^Sort by/);
  await capture('sort');
  await pressButton(page, 'Name');
  await page.getByLabel('Jump to a letter').click();
  await capture('by-name');
}

async function captureFollowUps(page, capture) {
  await pressButton(page, /^Due/);
  await capture('due');
  await pressButton(page, /^Dana/);
  await pressButton(page, /^Next step/);
  await capture('next-step');
  await pressButton(page, /^Pick a date/);
  await capture('date-picker');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Done');
  await capture('done');
  await pressButton(page, 'Add to timeline');
  await fillField(
    page,
    'What happened',
    'Showed the payouts demo. Her finance lead joins next time.',
  );
  await capture('activity');
  await pressButton(page, 'Add');
  await scrollToEnd(page, 'Scanned the card');
  await capture('timeline');
}

async function captureSelectionActions(page, capture) {
  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: /^Mara/ }).click();
  await page.getByRole('checkbox', { name: /^Dana/ }).click();
  await pressButton(page, 'Email');
  await capture('sent');
  await pressButton(page, 'Stop');
  await pressButton(page, 'More');
  await pressButton(page, 'Merge');
  await capture('merge');
  await pressButton(page, 'Cancel');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Follow-up email/);
  await capture('template');
}

async function captureEdit(page, capture) {
  await pressButton(page, /^Dana/);
  await pressButton(page, 'Edit');
  await fillField(page, 'Email', 'dana@example');
  await pressButton(page, 'Save');
  await capture('invalid-email');
  await pressButton(page, 'Close');
  await capture('discard');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add');
  await fillField(page, 'Full name', 'Dana Reyes');
  await fillField(page, 'Job title', 'Head of Product');
  await fillField(page, 'Phone', '+44 7700 900123');
  await fillField(page, 'Email', 'dana@example.com');
  await pressButton(page, 'Save');
  await capture('duplicate');
}

async function capturePersonFields(page, capture) {
  await pressButton(page, /^Dana/);
  await pressButton(page, 'Edit');
  await capture('closed');
  await pressButton(page, /^Correct the name parts/);
  await pressButton(page, 'Add name in other script');
  await fillField(page, 'Name in another script', 'Дана Рейес');
  await pressButton(page, 'Add department');
  await fillField(page, 'Department', 'Platform');
  await capture('names');
  await pressButton(page, /^Label of phone,/);
  await page.getByRole('radio', { name: 'Work' }).click();
  await pressButton(page, 'Add phone');
  await pressButton(page, /^Label of phone,/);
  await scrollToEnd(page, 'Company');
  await capture('phone-labels');
  await pressButton(page, 'Save');
  await capture('detail');
}

async function captureRescan(page, capture) {
  await pressButton(page, 'Scan');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Confirm');
  await fillField(page, 'Job title', 'Head of Product');
  await pressButton(page, 'Add phone');
  await fillField(page, 'Phone 2', '+44 7700 900142');
  await capture('review');
  await pressButton(page, 'Save');
  await capture('duplicate');
}

async function captureLongValues(page, capture) {
  await fillField(page, 'Search contacts', 'muller');
  await capture('row');
  await pressButton(page, /^Maximiliane/);
  await capture('detail');
  await scrollToEnd(page, 'Timeline');
  await capture('detail-end');
  await pressButton(page, 'Add to phone contacts');
  await capture('permission-denied');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Edit');
  await capture('edit');
  await scrollToEnd(page, 'Address');
  await capture('edit-end');
}

export const SCENES = [
  { name: 'contacts-empty', run: captureEmpty },
  { name: 'contacts-list', query: 'sample', run: captureList },
  { name: 'contacts-detail', query: 'sample', run: captureDetail },
  { name: 'contacts-follow-up', query: 'sample', run: captureFollowUps },
  { name: 'contacts-find', query: 'sample&extraContacts=200', run: captureFind },
  { name: 'contacts-selection', query: 'sample', run: captureSelectionActions },
  { name: 'contacts-edit', query: 'sample', run: captureEdit },
  { name: 'contacts-person', query: 'sample', run: capturePersonFields },
  { name: 'contacts-rescan', query: 'sample', run: captureRescan },
  { name: 'contacts-long', query: 'sample&contacts=denied', run: captureLongValues },
];
