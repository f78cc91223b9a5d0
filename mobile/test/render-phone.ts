import { screen } from '@testing-library/react-native';

import type { createPhone } from '@/test/backup-phone';
import { renderApp } from '@/test/render-app';

type Phone = Awaited<ReturnType<typeof createPhone>>;

/** Renders the app on the database and services of `phone`. */
export function renderPhone(phone: Phone, url = '/settings/backup') {
  return renderApp({ url, storage: phone.storage, services: phone.services });
}

export async function expectText(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
