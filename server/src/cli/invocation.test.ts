import { expect, test, vi } from 'vitest';
import { invocationOf } from './invocation';

vi.mock('node:os', () => ({
  userInfo() {
    throw new Error('uv_os_get_passwd returned ENOENT');
  },
}));

test('an operator with no login name is known by their user id', () => {
  vi.stubEnv('SUDO_USER', undefined);
  expect(invocationOf([]).actor).toBe(`operator:uid ${process.getuid?.()}`);
});
