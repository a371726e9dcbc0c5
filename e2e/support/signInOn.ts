import type { Page } from '@playwright/test';
import type { TestServer } from '../../server/src/testing/testServer';
import { keepUnlocking } from './pin';

/** Goes through the sign-in screens, and ends on Home, which asks for a PIN. */
export async function enterCodeOn(page: Page, server: TestServer, email: string) {
  const { serviceNumber } = await server.recordOf(email);
  await page.goto(`${server.url}/sign-in`);
  await page.getByTestId('service-number').fill(serviceNumber);
  await page.getByTestId('email').fill(email);
  await page.getByTestId('send-code').click();
  const field = page.getByTestId('sign-in-code');
  await field.waitFor();
  await field.fill((await server.lastCode(email))!);
  await page.getByTestId('sign-in').click();
  await page.waitForURL(`${server.url}/`);
}

/** The same, after which an officer sets a PIN, and types it at each start. */
export async function signInOn(page: Page, server: TestServer, email: string) {
  await enterCodeOn(page, server, email);
  if ((await server.recordOf(email)).role !== 'member') await keepUnlocking(page);
}
