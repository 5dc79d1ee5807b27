import { getCalendars } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';

import { phone } from '@/tests/support/phone/fakePhone';

import { deviceService } from './device';

test.each([
  [true, true],
  [false, false],
  [undefined, true],
])('with isConnected %s, checkIsOnline returns %s', async (isConnected, expectedIsOnline) => {
  phone.isConnected = isConnected;

  expect(await deviceService.checkIsOnline()).toBe(expectedIsOnline);
});

test('a failed network query counts as online', async () => {
  jest.mocked(getNetworkStateAsync).mockRejectedValueOnce(new Error('no network access'));

  expect(await deviceService.checkIsOnline()).toBe(true);
});

test.each([
  ['subscribeToConnectivity', 'setOnline'],
  ['subscribeToForeground', 'setForeground'],
])('%s reports each change until it is unsubscribed', (subscribeMethod, changeMethod) => {
  const listener = jest.fn();
  const unsubscribe = deviceService[subscribeMethod](listener);

  phone[changeMethod](false);
  phone[changeMethod](true);
  unsubscribe();
  phone[changeMethod](false);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('no time zone is reported while it is the one at launch', () => {
  expect(deviceService.getChangedTimeZone()).toBeUndefined();
});

test('a time zone that changed after launch is reported', () => {
  jest.mocked(getCalendars).mockReturnValueOnce([{ timeZone: 'America/New_York' }]);

  expect(deviceService.getChangedTimeZone()).toBe('America/New_York');
});
