import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes';
import { createPeopleScanning } from '../fakes/peopleScanning';
import { pressButton, pressRole, renderApp } from './renderApp';

export async function startBatch({ records, ...overrides } = {}) {
  const services = await renderApp({
    records,
    services: createFakeServices({ ...createPeopleScanning(), ...overrides }),
  });
  await pressButton('Scan');
  await pressRole('switch', 'Batch');
  return services;
}

export async function importImages(images, options) {
  const services = await startBatch(options);
  services.imagePicker.queueImages(images);
  await pressButton('From photos');
  await screen.findByText(`${images.length} cards`);
  await screen.findByText('All read');
  await pressButton('Review');
  return services;
}
