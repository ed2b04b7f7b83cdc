import { fillField, pressButton } from '../../pageActions';

const scrollToEnd = (page, text) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());

async function captureEmpty(page, saveScreenshot) {
  await saveScreenshot('list');
  await pressButton(page, 'Add');
  await pressButton(page, 'Save');
  await saveScreenshot('name-missing');
}

async function captureList(page, saveScreenshot) {
  await saveScreenshot('all');
  await pressButton(page, 'Client');
  await saveScreenshot('filtered');
  await pressButton(page, 'All');
  await fillField(page, 'Search contacts', 'zurich');
  await saveScreenshot('no-results');
  await pressButton(page, 'Clear search');
  await page.getByRole('button', { name: /^Mara/ }).click({ delay: 900 });
  await page.getByRole('checkbox', { name: /^Dana/ }).click();
  await saveScreenshot('selection');
  await pressButton(page, 'Export');
  await saveScreenshot('export');
  await pressButton(page, 'Export');
  await saveScreenshot('export-destination');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Tags');
  await pressButton(page, 'Add tag');
  await saveScreenshot('tag-picker');
  await pressButton(page, 'New tag');
  await fillField(page, 'Name', 'Mentor');
  await saveScreenshot('new-tag');
}

async function captureDetail(page, saveScreenshot) {
  await pressButton(page, /^Dana/);
  await saveScreenshot('contact');
  await pressButton(page, 'View the card full screen');
  await saveScreenshot('card');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add to phone contacts');
  await saveScreenshot('added');
  await pressButton(page, 'In phone contacts');
  await saveScreenshot('add-again');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete contact');
  await saveScreenshot('delete');
}

async function captureFind(page, saveScreenshot) {
  await fillField(page, 'Search contacts', 'jonas');
  await saveScreenshot('search');
  await fillField(page, 'Search contacts', 'harbuor');
  await saveScreenshot('typo');
  await pressButton(page, 'Clear search text');
  await pressButton(page, /^Sort by/);
  await saveScreenshot('sort');
  await pressButton(page, 'Name');
  await page.getByLabel('Jump to a letter').click();
  await saveScreenshot('by-name');
}

async function captureFollowUps(page, saveScreenshot) {
  await pressButton(page, /^Due/);
  await saveScreenshot('due');
  await pressButton(page, /^Dana/);
  await pressButton(page, /^Next step/);
  await saveScreenshot('next-step');
  await pressButton(page, /^Pick a date/);
  await saveScreenshot('date-picker');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Done');
  await saveScreenshot('done');
  await pressButton(page, 'Add to timeline');
  await fillField(
    page,
    'What happened',
    'Showed the payouts demo. Her finance lead joins next time.',
  );
  await saveScreenshot('activity');
  await pressButton(page, 'Add');
  await scrollToEnd(page, 'Scanned the card');
  await saveScreenshot('timeline');
}

async function captureSelectionActions(page, saveScreenshot) {
  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: /^Mara/ }).click();
  await page.getByRole('checkbox', { name: /^Dana/ }).click();
  await pressButton(page, 'Email');
  await saveScreenshot('sent');
  await pressButton(page, 'Stop');
  await pressButton(page, 'More');
  await pressButton(page, 'Merge');
  await saveScreenshot('merge');
  await pressButton(page, 'Cancel');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Follow-up email/);
  await saveScreenshot('template');
}

async function captureEdit(page, saveScreenshot) {
  await pressButton(page, /^Dana/);
  await pressButton(page, 'Edit');
  await fillField(page, 'Email', 'dana@example');
  await pressButton(page, 'Save');
  await saveScreenshot('invalid-email');
  await pressButton(page, 'Close');
  await saveScreenshot('discard');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add');
  await fillField(page, 'Full name', 'Dana Reyes');
  await fillField(page, 'Job title', 'Head of Product');
  await fillField(page, 'Phone', '+44 7700 900123');
  await fillField(page, 'Email', 'dana@example.com');
  await pressButton(page, 'Save');
  await saveScreenshot('duplicate');
}

async function capturePersonFields(page, saveScreenshot) {
  await pressButton(page, /^Dana/);
  await pressButton(page, 'Edit');
  await saveScreenshot('closed');
  await pressButton(page, /^Correct the name parts/);
  await pressButton(page, 'Add name in other script');
  await fillField(page, 'Name in another script', 'Дана Рейес');
  await pressButton(page, 'Add department');
  await fillField(page, 'Department', 'Platform');
  await saveScreenshot('names');
  await pressButton(page, /^Label of phone,/);
  await page.getByRole('radio', { name: 'Work' }).click();
  await pressButton(page, 'Add phone');
  await pressButton(page, /^Label of phone,/);
  await scrollToEnd(page, 'Company');
  await saveScreenshot('phone-labels');
  await pressButton(page, 'Save');
  await saveScreenshot('detail');
}

async function captureRescan(page, saveScreenshot) {
  await pressButton(page, 'Scan');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Confirm');
  await fillField(page, 'Job title', 'Head of Product');
  await pressButton(page, 'Add phone');
  await fillField(page, 'Phone 2', '+44 7700 900142');
  await saveScreenshot('review');
  await pressButton(page, 'Save');
  await saveScreenshot('duplicate');
}

async function captureLongValues(page, saveScreenshot) {
  await fillField(page, 'Search contacts', 'muller');
  await saveScreenshot('row');
  await pressButton(page, /^Maximiliane/);
  await saveScreenshot('detail');
  await scrollToEnd(page, 'Timeline');
  await saveScreenshot('detail-end');
  await pressButton(page, 'Add to phone contacts');
  await saveScreenshot('permission-denied');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Edit');
  await saveScreenshot('edit');
  await scrollToEnd(page, 'Address');
  await saveScreenshot('edit-end');
}

export const SCENES = [
  { name: 'contacts-empty', runSteps: captureEmpty },
  { name: 'contacts-list', query: 'sample', runSteps: captureList },
  { name: 'contacts-detail', query: 'sample', runSteps: captureDetail },
  { name: 'contacts-follow-up', query: 'sample', runSteps: captureFollowUps },
  { name: 'contacts-find', query: 'sample&extraContacts=200', runSteps: captureFind },
  { name: 'contacts-selection', query: 'sample', runSteps: captureSelectionActions },
  { name: 'contacts-edit', query: 'sample', runSteps: captureEdit },
  { name: 'contacts-person', query: 'sample', runSteps: capturePersonFields },
  { name: 'contacts-rescan', query: 'sample', runSteps: captureRescan },
  { name: 'contacts-long', query: 'sample&contacts=denied', runSteps: captureLongValues },
];
