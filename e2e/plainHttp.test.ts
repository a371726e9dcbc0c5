import { expect, test } from './support/fixtures';

test('over plain HTTP the app says why nobody can sign in', async ({ openPhone }) => {
  const page = await openPhone({ serviceWorkers: 'block' });
  // A browser counts the test's own address as secure. This is what it withholds from any other.
  await page.addInitScript(() => {
    Object.defineProperty(window, 'isSecureContext', { value: false });
    Reflect.deleteProperty(Navigator.prototype, 'locks');
    Reflect.deleteProperty(Crypto.prototype, 'subtle');
  });
  await page.goto('/');
  await expect(page.getByText('A browser encrypts data only at https://')).toBeVisible();
  await expect(page.getByTestId('send-code')).toHaveCount(0);
});
