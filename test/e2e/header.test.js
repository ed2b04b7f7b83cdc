import { pressButton } from '../../dev/pageActions';
import { PHONES } from '../../dev/previewSession';
import { setUpPreviewSession } from '../support/setUpPreviewSession';

const session = setUpPreviewSession();

test.each(['regular', 'small'])('a header title is centered on a %s phone', async (phoneName) => {
  const phone = PHONES[phoneName];
  const page = await session.openApp({ phone });

  await pressButton(page, 'Add');

  const { x, width } = await page.getByRole('heading', { name: 'New contact' }).boundingBox();
  expect(x + width / 2).toBeCloseTo(phone.viewport.width / 2, 0);
});
