import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildProfile } from '../fixtures/factories';
import { parseVCard } from '../support/parseVCard';
import { pressButton, pressRole, renderApp, restartApp, selectTab } from '../support/renderApp';

// Records what the screen encodes. The end-to-end tests decode the drawn code.
const mockEncodedTexts = [];
jest.mock('qrcode', () => {
  const encoder = jest.requireActual('qrcode');
  const create = (segments, options) => {
    mockEncodedTexts.push(segments.at(-1).data);
    return encoder.create(segments, options);
  };
  return { ...encoder, create };
});

const mockRequestedFontNames = new Set();
jest.mock('expo-font', () => {
  const expoFont = jest.requireActual('expo-font');
  const useFonts = (sources) => {
    Object.keys(sources).forEach((name) => mockRequestedFontNames.add(name));
    return expoFont.useFonts(sources);
  };
  return { ...expoFont, useFonts };
});

const PROFILE_FIELDS = {
  fullName: 'José García',
  phones: ['+34 910 000 000'],
  emails: ['jose@example.com'],
};

async function openCard(fields) {
  const profile = buildProfile({ ...PROFILE_FIELDS, ...fields });
  const services = await renderApp({ records: { profile } });
  await selectTab('My Card');
  return services;
}

const findCard = () => screen.findByRole('button', { name: /^Your card:/ });
const tapCard = () => act(() => fireGestureHandler(getByGestureTestId('card-tap')));

async function selectTheme(name) {
  await pressRole('radio', name);
}

beforeEach(() => {
  mockEncodedTexts.length = 0;
  mockRequestedFontNames.clear();
});

test('loads the fonts of a theme only once it is selected', async () => {
  await openCard({ theme: 'ivory' });
  await findCard();
  expect(mockRequestedFontNames).not.toContain('JetBrainsMono_700Bold');

  await selectTheme('Cyber Dark');

  await waitFor(() => expect(mockRequestedFontNames).toContain('JetBrainsMono_700Bold'));
});

test('offers to create a card when there is no profile', async () => {
  await renderApp();

  await selectTab('My Card');

  expect(await screen.findByText('Create your card')).toBeOnTheScreen();
});

test('tapping the card flips it to a QR code with the name, phone and email', async () => {
  await openCard();

  await tapCard();

  expect(await screen.findByRole('button', { name: 'QR code for José García' })).toBeOnTheScreen();
  expect(parseVCard(mockEncodedTexts.at(-1))).toMatchObject({
    fn: ['José García'],
    tel: ['+34 910 000 000'],
    email: ['jose@example.com'],
  });
});

test('drops the hint of a gesture once it was used', async () => {
  const services = await openCard();
  await findCard();
  await tapCard();

  await restartApp(services);
  await selectTab('My Card');

  expect(await screen.findByText('Drag to tilt')).toBeOnTheScreen();
  expect(screen.queryByText('Tap to flip')).toBeNull();
});

test('a screen reader can flip the card', async () => {
  await openCard();

  await fireEvent(await findCard(), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });

  expect(await screen.findByRole('button', { name: 'Flip back' })).toBeOnTheScreen();
});

test('the Obsidian Gold theme persists after a restart', async () => {
  const services = await openCard();
  await selectTheme('Obsidian Gold');
  await screen.findByRole('radio', { name: 'Obsidian Gold', checked: true });

  await restartApp(services);
  await selectTab('My Card');

  expect(await screen.findByRole('radio', { name: 'Obsidian Gold' })).toBeChecked();
});

test('keeps the theme and shows the error when saving it fails', async () => {
  const services = await openCard();
  services.storage.faults.failWrite(1);

  await selectTheme('Cyber Dark');

  expect(await screen.findByText(/Nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Ivory Minimalist' })).toBeChecked();
});

test('encodes the QR code once across theme changes and a flip', async () => {
  await openCard();

  for (const name of ['Modern Emerald', 'Cyber Dark', 'Executive Marble']) {
    await selectTheme(name);
    await screen.findByRole('radio', { name, checked: true });
  }
  await pressButton('Show QR code');

  expect(mockEncodedTexts).toHaveLength(1);
});

test('asks for a name and disables the flip when the profile has none', async () => {
  await openCard({ fullName: '' });

  await fireEvent(await findCard(), 'accessibilityTap');

  expect(screen.getByRole('button', { name: 'Add your name' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show QR code' })).toBeDisabled();
});

test('says on the QR side which fields were omitted', async () => {
  await openCard({ socials: [{ network: 'github', handle: 'x'.repeat(1200) }] });

  await pressButton('Show QR code');

  expect(await screen.findByText(/^Social links were left out/)).toBeOnTheScreen();
});

test('says what to shorten when the profile does not fit in a QR code', async () => {
  await openCard({ jobTitle: 'x'.repeat(3000) });

  expect(await screen.findByText(/Shorten your job title/)).toBeOnTheScreen();
});

test('shares a .vcf file that has the fields omitted from the QR code', async () => {
  const address = 'x'.repeat(1200);
  const services = await openCard({ address });

  await pressButton('Share card');
  await pressButton('Contact file');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  const [{ uri, text }] = services.sharing.sharedFiles;
  expect(decodeURI(uri)).toMatch(/\/José García\.vcf$/);
  expect(parseVCard(text).adr[0][2]).toBe(address);
});
