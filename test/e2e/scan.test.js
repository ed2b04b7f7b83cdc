import { renderCardPhoto } from '../../dev/cards/renderCardPhoto';
import { SAMPLE_PHOTO } from '../../dev/cards/sampleCard';
import { pickFiles, pressButton, readField, waitForText } from '../../dev/pageActions';
import { setUpPreviewSession } from '../support/setUpPreviewSession';

const session = setUpPreviewSession();
let photoFile;

beforeAll(async () => {
  photoFile = {
    name: 'card.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(await renderCardPhoto(SAMPLE_PHOTO)),
  };
});

async function openCrop(query = '') {
  const page = await session.openApp({ query });
  await pressButton(page, 'Scan');
  await pickFiles(page, 'From photos', photoFile);
  await waitForText(page, 'Drag the corners to the card’s edges');
  return page;
}

async function getCornerPosition(page, name) {
  const { x, y, width, height } = await page
    .getByRole('slider', { name: `${name} corner` })
    .boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragCorner(page, name, target) {
  await page.getByRole('slider', { name: `${name} corner` }).hover();
  await page.mouse.down();
  await page.mouse.move(target.x, target.y, { steps: 30 });
  await page.mouse.up();
  await page.evaluate(() => new Promise(requestAnimationFrame));
  return getCornerPosition(page, name);
}

test('the real models read a card that lies at an angle on a desk', async () => {
  const page = await openCrop();

  await pressButton(page, 'Confirm');

  const values = await Promise.all(
    ['Full name', 'Job title', 'Company', 'Phone', 'Email'].map((name) => readField(page, name)),
  );
  expect(values).toEqual([
    'Dana Reyes',
    'Product Manager',
    'Northwind Ltd',
    '+44 20 7946 0000',
    'user@example.com',
  ]);
});

test('a saved scan shows its image after a reload', async () => {
  const page = await openCrop('recognizer=fixed');
  await pressButton(page, 'Confirm');
  await pressButton(page, 'Save');
  await waitForText(page, 'Add to phone contacts');

  await page.reload();
  await pressButton(page, /^Dana Reyes/);

  const image = page.getByRole('button', { name: 'View the card full screen' }).locator('img');
  await image.evaluate((element) => element.decode());
  expect(await image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(500);
});

test('an invalid field is scrolled into view on Save', async () => {
  const page = await openCrop('recognizer=fixed');
  await pressButton(page, 'Confirm');
  const website = page.getByRole('textbox', { name: 'Website' });
  await website.fill('not a site');
  await page.getByRole('textbox', { name: 'Full name' }).click();
  await page
    .getByText('Full name', { exact: true })
    .evaluate((label) => label.scrollIntoView({ block: 'end' }));

  await pressButton(page, 'Save');

  await waitForText(page, 'Enter a web address');
  const { y, height } = await website.boundingBox();
  expect(y + height).toBeLessThan(
    (await page.getByRole('button', { name: 'Save' }).boundingBox()).y,
  );
});

describe('dragging a corner', () => {
  let page;

  beforeEach(async () => {
    page = await openCrop('recognizer=fixed');
  });

  test('moves it with the pointer', async () => {
    const start = await getCornerPosition(page, 'Top left');

    const end = await dragCorner(page, 'Top left', { x: start.x + 30, y: start.y - 60 });

    expect(Math.hypot(end.x - start.x - 30, end.y - start.y + 60)).toBeLessThan(6);
  });

  test('stops at the edge of the photo', async () => {
    const photoBox = await page.getByRole('img', { name: 'Your photo' }).first().boundingBox();

    const end = await dragCorner(page, 'Top left', { x: 0, y: 60 });

    expect([end.x, end.y]).toEqual([expect.closeTo(photoBox.x, 0), expect.closeTo(photoBox.y, 0)]);
  });

  test('cannot cross the opposite corner', async () => {
    const opposite = await getCornerPosition(page, 'Bottom right');

    const end = await dragCorner(page, 'Top left', { x: opposite.x + 20, y: opposite.y + 20 });

    expect(end.x).toBeLessThan(opposite.x);
  });
});
