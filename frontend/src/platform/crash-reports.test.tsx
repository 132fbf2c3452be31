import * as Sentry from '@sentry/react-native';
import { startCrashReports } from './crash-reports';

beforeEach(() => jest.clearAllMocks());

test('Sentry does not start without a DSN', () => {
  startCrashReports(undefined);
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('a report carries no URL and no coordinate', () => {
  startCrashReports('https://key@sentry.test/1');
  const [{ beforeSend }] = Sentry.init.mock.calls[0];

  const event = beforeSend({
    request: { url: 'https://packhorn.test/s/secret' },
    exception: { values: [{ value: 'GET https://packhorn.test/s/secret failed at 57.68601,-11.94302' }] },
  });

  expect(event).toEqual({
    exception: { values: [{ value: 'GET [url] failed at [coordinate],[coordinate]' }] },
  });
});
