import { screen } from '@testing-library/react-native';

import {
  getSwitch,
  launchOnboardedApp,
  listPickTitles,
  openTab,
  pressButton,
  pressSwitch,
  restartApp,
} from '@/tests/support/phone/appDriver';
import { phone } from '@/tests/support/phone/fakePhone';

test('a failed save is shown, and its Retry stores the change', async () => {
  await launchOnboardedApp();
  await openTab('Settings');
  phone.storage.capacityBytes = 0;
  await pressSwitch('Show English');
  expect(screen.getByText(/Your latest change couldn't be saved/)).toBeOnTheScreen();
  phone.storage.capacityBytes = Infinity;

  await pressButton('Retry');

  await restartApp();
  await openTab('Settings');
  expect(getSwitch('Show English')).not.toBeChecked();
});

describe('when the stars cannot be read at launch', () => {
  let readSpy: jest.SpyInstance;

  beforeEach(async () => {
    const readItem = phone.storage.getItem.bind(phone.storage);
    readSpy = jest
      .spyOn(phone.storage, 'getItem')
      .mockImplementation((key) =>
        key === 'records:stars' ? Promise.reject(new Error('disk I/O error')) : readItem(key),
      );
    await launchOnboardedApp();
  });

  test('the first screen says so', () => {
    expect(screen.getByText("Some saved data couldn't be opened")).toBeOnTheScreen();
  });

  test('Retry opens Today once the read succeeds', async () => {
    readSpy.mockRestore();

    await pressButton('Retry');

    expect(listPickTitles()).toHaveLength(3);
  });

  test('the learner can continue without them', async () => {
    await pressButton('Continue without it');

    expect(listPickTitles()).toHaveLength(3);
  });
});
