import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import {
  getButton,
  getSwitch,
  launchPlayer,
  pressButton,
  pressRadio,
  pressSwitch,
  typeText,
} from '@/tests/support/phone/appDriver';
import { performAction } from '@/tests/support/phone/clock';

async function checkAnswer(text: string) {
  await typeText('Type what you hear', text);
  await pressButton('Check');
}

beforeEach(async () => {
  await launchPlayer();
  await pressSwitch('한국어');
  await pressRadio('Dictation');
});

test('both texts of every sentence show placeholders', () => {
  expect(screen.getAllByText('••••')).toHaveLength(6);
});

test('leaving the mode restores the earlier visibility', async () => {
  await pressRadio('Listen');

  expect(getSwitch('English')).toBeChecked();
  expect(getSwitch('한국어')).not.toBeChecked();
});

test('the field has autocorrect and suggestions off', () => {
  expect(screen.getByLabelText('Type what you hear').props).toMatchObject({
    autoCorrect: false,
    spellCheck: false,
    keyboardType: Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password',
  });
});

test('the bottom bar is hidden only while the keyboard is visible', async () => {
  const eventPrefix = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';
  const event = { endCoordinates: { screenX: 0, screenY: 544, width: 390, height: 300 } };

  await performAction(() => DeviceEventEmitter.emit(`${eventPrefix}Show`, event));
  expect(screen.queryByLabelText('Next sentence')).toBeNull();
  await performAction(() => DeviceEventEmitter.emit(`${eventPrefix}Hide`, event));

  expect(screen.getByLabelText('Next sentence')).toBeOnTheScreen();
});

test('the diff names a missing word and fails no word after it', async () => {
  await checkAnswer('can I get green tea');

  expect(screen.getByLabelText('Can I get (missing: a) green tea?')).toBeOnTheScreen();
  expect(screen.getByText(/5 of 6 words/)).toBeOnTheScreen();
});

test('the diff marks a wrong word by more than colour', async () => {
  await checkAnswer('can I get a black tea');

  expect(screen.getByText('black')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.getByText('green')).toHaveStyle({ textDecorationLine: 'underline' });
});

test('Show answer reveals the sentence until Try again', async () => {
  await pressButton('Show answer');
  expect(screen.getByText('Can I get a green tea?')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.queryByText('Can I get a green tea?')).toBeNull();
});

test('the dialogue ends with a score that offers to redo or star what was missed', async () => {
  await checkAnswer('can i get a green tea');
  await pressButton('Next');
  await pressButton('Show answer');
  await pressButton('Next');
  await checkAnswer('to go please my bus is coming');

  await pressButton('See score');

  expect(screen.getByText('2 of 3 correct')).toBeOnTheScreen();
  expect(getButton('Redo missed')).toBeEnabled();
  expect(getButton('Star missed')).toBeEnabled();
});
