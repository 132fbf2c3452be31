import { expect, test } from 'vitest';
import config from '../../frontend/app.config';

const locationOptions = config.plugins.find(([name]) => name === 'expo-location')[1];

test.each([
  'isIosBackgroundLocationEnabled',
  'isAndroidBackgroundLocationEnabled',
  'isAndroidForegroundServiceEnabled',
])('the location plugin sets %s', (flag) => expect(locationOptions[flag]).toBe(true));

test.each(['locationWhenInUsePermission', 'locationAlwaysAndWhenInUsePermission'])(
  '%s says that the position is shared',
  (prompt) => expect(locationOptions[prompt]).toContain('shares your position'),
);

test('Android may schedule the job that delivers background fixes', () => {
  expect(config.android.permissions).toContain('android.permission.RECEIVE_BOOT_COMPLETED');
});

test('Android keeps stored positions out of cloud backups', () => {
  expect(config.android.allowBackup).toBe(false);
});
