import { fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../app/App';
import { createAppStore } from '../../app/store';
import { seedRecords } from '../../dev/seedRecords';
import { createFakeServices } from '../fakes';
import { createFakeStorage } from '../fakes/storage';

export async function loadStore(services) {
  const store = createAppStore(services);
  await store.getState().load();
  return store.getState();
}

/**
 * Returns the state that a restart would load from `services`. It loads a copy, because a load
 * removes the temporary files and uncommitted writes of the running app.
 */
export const readStoredState = (services) =>
  loadStore({
    ...services,
    storage: createFakeStorage({ items: new Map(services.storage.items) }),
    files: { ...services.files, remove: async () => {} },
  });

/** Starts the whole app on fake services that hold `records`, and returns the services. */
export async function renderApp({ records, services = createFakeServices() } = {}) {
  if (records) await seedRecords(services, records);
  await render(<App services={services} />);
  await screen.findAllByRole('heading');
  return services;
}

export async function restartApp(services) {
  await screen.unmount();
  return renderApp({ services });
}

export async function pressRole(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = (name) => pressRole('button', name);

export const selectTab = (name) => pressRole('tab', name);

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const listImages = ({ files }) => files.list(files.getDocumentUri('images'));
