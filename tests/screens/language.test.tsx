import { screen } from '@testing-library/react-native';

import {
  getButton,
  launchApp,
  launchOnboardedApp,
  openTab,
  pressRadio,
  pressText,
  restartApp,
} from '@/tests/support/phone/appDriver';
import { phone } from '@/tests/support/phone/fakePhone';

test.each([
  [['ko', 'en'], '학습 시작하기'],
  [['ja', 'ko'], '학습 시작하기'],
  [['en', 'ko'], 'Start studying'],
  [['fr'], 'Start studying'],
])('with the phone set to %j, onboarding ends in "%s"', async (languageCodes, expectedLabel) => {
  phone.languageCodes = languageCodes;

  await launchApp();

  expect(getButton(expectedLabel)).toBeOnTheScreen();
});

test('a Korean phone shows the date in Korean', async () => {
  phone.languageCodes = ['ko'];

  await launchOnboardedApp();

  expect(screen.getByText('3월 10일 화요일')).toBeOnTheScreen();
});

describe('choosing English in Settings on a Korean phone', () => {
  beforeEach(async () => {
    phone.languageCodes = ['ko'];
    await launchOnboardedApp();
    await openTab('설정');
    await pressText('언어');
    await pressRadio('English');
  });

  test('applies at once', () => {
    expect(getButton('Reset progress')).toBeOnTheScreen();
  });

  test('still applies after a restart', async () => {
    await restartApp();

    expect(screen.getByText('Tuesday, March 10')).toBeOnTheScreen();
  });
});
