import { act, screen, waitFor } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';

import { seedRecords } from '../../dev/seedRecords';
import { createFakeServices } from '../fakes';
import { createFakeShortcuts } from '../fakes/display';
import { buildProfile } from '../fixtures/factories';
import { parseVCard } from '../support/parseVCard';
import {
  fillField,
  pressButton,
  pressRole,
  readStoredState,
  renderApp,
  restartApp,
  selectTab,
} from '../support/renderApp';
import { sendAppToBackground } from '../support/resumeActions';

const PRIVATE_PHONE = '+44 7700 900417';
const WORK_PHONE = '+44 20 7946 0123';
const PROFILE = buildProfile({ company: 'Larkfield', phones: [PRIVATE_PHONE, WORK_PHONE] });

async function openCards(otherCompanies = [], profile = PROFILE) {
  const additionalProfiles = otherCompanies.map((company, order) =>
    buildProfile({ id: company, company, order }),
  );
  const services = await renderApp({ records: { profile, additionalProfiles } });
  await selectTab('My Card');
  await findCard('Larkfield');
  return services;
}

const findCard = (text) =>
  screen.findByRole('button', { name: new RegExp(`^Your card:.*${text}`) });

/** The controls of the QR side ignore touches until the flip has ended. */
async function flipToQrSide() {
  await pressButton('Show QR code');
  await waitFor(() =>
    expect(screen.getByTestId('back-controls')).toHaveProp('pointerEvents', 'auto'),
  );
}

async function shareAs(services, optionName) {
  await pressButton('Share card');
  await pressButton(optionName);
  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  return services.sharing.sharedFiles[0];
}

describe('several cards', () => {
  test('one card has no chips', async () => {
    await openCards();
    expect(screen.queryByRole('tab', { name: 'Larkfield' })).toBeNull();
  });

  test('the tab reopens on the last card used', async () => {
    const services = await openCards(['Waymark']);
    await pressRole('tab', 'Waymark');
    await findCard('Waymark');

    await restartApp(services);
    await selectTab('My Card');

    expect(await findCard('Waymark')).toBeOnTheScreen();
  });

  test('a copy keeps the details, the theme and the private number', async () => {
    const profile = { ...PROFILE, theme: 'marble', excludedValues: [PRIVATE_PHONE] };
    const services = await openCards([], profile);

    await pressButton('New card');
    await pressButton('Copy “Larkfield”');
    await fillField('Card label (only you see this)', 'Advisory');
    await pressButton('Save');

    expect(await screen.findByRole('tab', { name: 'Advisory' })).toBeSelected();
    expect((await readStoredState(services)).additionalProfiles).toMatchObject([
      { company: 'Larkfield', theme: 'marble', excludedValues: [PRIVATE_PHONE] },
    ]);
  });

  test('five cards leave no way to add one', async () => {
    await openCards(['B', 'C', 'D', 'E']);
    expect(screen.queryByRole('button', { name: 'New card' })).toBeNull();
  });

  test('deleting the first card shows the next', async () => {
    await openCards(['Waymark']);

    await pressButton('Edit profile');
    await pressButton('Delete card');
    await pressButton('Delete');

    expect(await findCard('Waymark')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('shows typed text on the card', async () => {
    await openCards();
    await pressButton('Edit profile');

    await fillField('Company', 'Waymark');

    expect(await screen.findByText('Waymark', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('stores a logo as a PNG file', async () => {
    const services = await openCards();
    services.imagePicker.queueImages();
    await pressButton('Edit profile');

    await pressButton('Add logo');
    await screen.findByRole('button', { name: 'Remove logo' });
    await pressButton('Save');
    await findCard('Larkfield');

    expect((await readStoredState(services)).profile.logoUri).toMatch(/^images\/.+\.png$/);
  });
});

describe('sharing', () => {
  test('an unchecked number leaves the face and the contact file', async () => {
    const services = await openCards();
    await flipToQrSide();

    await pressButton('Details on this code: All');
    await pressRole('checkbox', `Phone: ${PRIVATE_PHONE}`);
    await pressButton('Done');
    await screen.findByRole('button', { name: 'Details on this code: 1 left off' });

    expect(screen.queryByText(PRIVATE_PHONE, { includeHiddenElements: true })).toBeNull();
    expect(parseVCard((await shareAs(services, 'Contact file')).text).tel).toEqual([WORK_PHONE]);
  });

  test('the text of an image is laid out at the size of the image', async () => {
    await openCards();
    await pressButton('Share card');

    const fontSizes = screen
      .getAllByText('Scan to save my contact', { includeHiddenElements: true })
      .map(({ props }) => StyleSheet.flatten(props.style).fontSize);
    // 12 points of a 350-point face are 48 pixels of a 1,400-pixel image.
    expect(Math.max(...fontSizes) * PixelRatio.get()).toBe(48);
  });

  test.each([
    ['Card image', 'Alex Morgan card.png'],
    ['QR code image', 'Alex Morgan QR code.png'],
  ])('"%s" shares %s', async (optionName, title) => {
    expect(await shareAs(await openCards(), optionName)).toMatchObject({
      title,
      mimeType: 'image/png',
    });
  });
});

describe('the QR side', () => {
  async function showQrSide() {
    const services = await openCards();
    await flipToQrSide();
    await waitFor(() => expect(services.brightness.level).toBe(1));
    return services;
  }

  test('keeps the screen awake', async () => {
    expect((await showQrSide()).keepAwake.isActive).toBe(true);
  });

  test.each([
    ['a flip back', () => pressButton('Flip back')],
    ['a tab change', () => selectTab('Settings')],
    ['backgrounding', sendAppToBackground],
    ['unmounting', () => screen.unmount()],
  ])('restores the screen after %s', async (_, leaveQrSide) => {
    const { brightness, keepAwake } = await showQrSide();

    await leaveQrSide();
    await act(async () => {});

    expect([brightness.level, keepAwake.isActive]).toEqual([0.4, false]);
  });
});

describe('home-screen shortcuts', () => {
  const findQrCode = () => screen.findByRole('button', { name: 'QR code for Alex Morgan' });

  test('a cold start opens the QR side', async () => {
    const services = createFakeServices({ shortcuts: createFakeShortcuts('showQrCode') });
    await seedRecords(services, { profile: PROFILE });

    await renderApp({ services });

    expect(await findQrCode()).toBeOnTheScreen();
  });

  test('one opens the scanner, and the other leaves it for the QR side', async () => {
    const { shortcuts } = await openCards();

    await act(() => shortcuts.choose('scanCard'));
    expect(screen.queryByRole('tab', { name: 'My Card' })).toBeNull();
    await act(() => shortcuts.choose('showQrCode'));

    expect(await findQrCode()).toBeOnTheScreen();
  });

  test('ask before they leave a form with changes', async () => {
    const { shortcuts } = await openCards();
    await pressButton('Edit profile');
    await fillField('Company', 'Waymark');

    await act(() => shortcuts.choose('showQrCode'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
