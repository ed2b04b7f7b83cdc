import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from './renderApp';

export const waitForReview = () => screen.findByLabelText('Full name');

export async function openScanner(permission = 'undetermined') {
  const services = await renderApp();
  services.camera.setPermission(permission);
  await pressButton('Scan');
  return services;
}
