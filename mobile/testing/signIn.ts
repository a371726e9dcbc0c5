import type { RemoteServer } from '../../server/src/testing/remoteServer';
import { phone } from './hardware';
import { launchApp } from './wholeApp';

/** Launches the app and goes through the sign-in screens. Ends on Home, once all is synced. */
export async function launchSignedIn(server: RemoteServer, email: string) {
  const { serviceNumber } = await server.recordOf(email);
  const app = await launchApp(await server.url());
  await app.type('service-number', serviceNumber);
  await app.type('email', email);
  await app.tapOn('send-code');
  await app.find('sign-in-code');
  await app.type('sign-in-code', (await server.lastCode(email))!);
  await app.tapOn('sign-in');
  await app.see('Show document');
  await app.until(() => expect(phone.requests).toContain('GET /events'));
  await app.finish(jest.requireActual('@/lib/services/sync').syncNow());
  return app;
}
