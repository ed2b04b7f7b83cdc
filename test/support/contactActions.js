import { screen } from '@testing-library/react-native';
import { buildContact } from '../fixtures/factories';
import { pressButton, readStoredState, renderApp } from './renderApp';

/** Starts the app with one contact named Dana Reyes and opens its detail screen. */
export async function openContact(values, { tags = [], services } = {}) {
  const renderedServices = await renderApp({
    services,
    records: { contacts: [buildContact(values)], tags },
  });
  await pressButton(/^Dana Reyes/);
  return renderedServices;
}

export const readContacts = async (services) => (await readStoredState(services)).contacts;

export const waitForDetailScreen = () => screen.findByRole('button', { name: 'Delete contact' });

export const getFieldValue = (label) => screen.getByLabelText(label).props.value;

/** From the Contacts tab, photographs the next fake image and confirms its crop. */
export async function scanPhoto() {
  await pressButton('Scan');
  await pressButton('Take photo');
  await pressButton('Confirm');
}
