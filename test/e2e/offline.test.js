import { pressButton, selectTab, waitForText } from '../../dev/pageActions';
import { setUpPreviewSession } from '../support/setUpPreviewSession';

const session = setUpPreviewSession();

async function runMainFeatures(page) {
  await pressButton(page, 'Scan');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Confirm');
  await pressButton(page, 'Save');
  await pressButton(page, 'Keep both');
  await pressButton(page, 'Add to phone contacts');
  await waitForText(page, 'Added to phone contacts');
  await pressButton(page, 'Back');

  await selectTab(page, 'My Card');
  await pressButton(page, 'Show QR code');
  await waitForText(page, 'Flip back');

  await selectTab(page, 'Resumes');
  await pressButton(page, /^Product leadership/);
  await selectTab(page, 'Preview');
  await pressButton(page, 'Export PDF');
  await waitForText(page, /^Saved Product leadership-.*\.pdf$/);
  await pressButton(page, 'Back');

  await selectTab(page, 'Settings');
  await pressButton(page, /^Back up/);
  await pressButton(page, /^Save to file/);
  await waitForText(page, 'Backup saved');
}

test('a full tour requests nothing but the preview’s own files', async () => {
  const foreignRequests = [];
  const isOwnFile = (request) =>
    request.method() === 'GET' && request.url().startsWith(`${session.url}/`);
  const blockExternalRequests = (page) =>
    page.context().route(/^https?:/, (route) => {
      if (isOwnFile(route.request())) return route.continue();
      foreignRequests.push(route.request().url());
      return route.abort();
    });
  const page = await session.openApp({ query: 'sample', preparePage: blockExternalRequests });

  await runMainFeatures(page);

  expect(foreignRequests).toEqual([]);
});
