import { fireEvent, render, screen, userEvent, within } from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';

import { App } from '@/app/App';
import { writeRecord } from '@/store/persistence/recordStorage';
import type { Settings } from '@/types/records';

import { settleEffects } from './clock';
import { createServices } from './createServices';
import { TEA_DIALOGUE } from './dialogues';
import { phone } from './fakePhone';

type Element = ReturnType<typeof screen.getByText>;
type Name = string | RegExp;

/** Renders the whole app over whatever the phone has stored. */
export async function launchApp() {
  await render(<App services={createServices()} />);
  await settleEffects();
  await settleEffects();
}

export async function launchOnboardedApp(settings: Partial<Settings> = {}) {
  await writeRecord(phone.storage, 'settings', [{ onboarded: true, ...settings }]);
  await launchApp();
}

export async function restartApp() {
  await screen.unmount();
  await launchApp();
}

export async function launchPlayer(dialogue = TEA_DIALOGUE) {
  await launchOnboardedApp();
  await openDialogue(dialogue);
}

export async function pressElement(element: Element) {
  await userEvent.press(element);
  await settleEffects();
}

/** Testing Library includes the private-use glyphs of hidden icons in an accessible name. */
function createNameMatcher(name: Name) {
  if (typeof name !== 'string') return name;
  return new RegExp(`^[\\s\\p{Co}]*${escapeRegExp(name)}[\\s\\p{Co}]*$`, 'u');
}

export const getButton = (name: Name, scope = screen) =>
  scope.getByRole('button', { name: createNameMatcher(name) });
export const getSwitch = (name: Name, scope = screen) =>
  scope.getByRole('switch', { name: createNameMatcher(name) });
export const getRadio = (name: Name) =>
  screen.getByRole('radio', { name: createNameMatcher(name) });

export const pressButton = (name: Name, scope = screen) => pressElement(getButton(name, scope));
export const pressSwitch = (name: Name, scope = screen) => pressElement(getSwitch(name, scope));
export const pressRadio = (name: Name) => pressElement(getRadio(name));
export const pressText = (text: Name) => pressElement(screen.getByText(text));
export const openTab = (name: string) => pressElement(screen.getByLabelText(name));

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await settleEffects();
}

export async function openDialogue({ title }: { title: string }) {
  await openTab('Browse');
  await pressText(title);
}

/** Opens `dialogue` from Browse, runs `action` in the Player and returns to Browse. */
async function visitDialogue(dialogue: { title: string }, action: () => Promise<void>) {
  await openDialogue(dialogue);
  await action();
  await pressButton('Back');
}

export const downloadDialogue = (dialogue: { title: string }) =>
  visitDialogue(dialogue, () => pressButton('Download'));

export const completeDialogue = (dialogue: { title: string }) =>
  visitDialogue(dialogue, () => pressButton('Mark complete'));

export const starSentence = (dialogue: { title: string }, sentenceIndex: number) =>
  visitDialogue(dialogue, () => pressSwitch('Star sentence', getSentenceRow(sentenceIndex)));

export function getSentenceRow(sentenceIndex: number) {
  return within(screen.getAllByTestId('sentence-row')[sentenceIndex]);
}

/** The element that plays a sentence; it is selected while the sentence is highlighted. */
export function getSentence(sentenceIndex: number) {
  return getSentenceRow(sentenceIndex).getByHintText('Play sentence');
}

export function listPickTitles(): string[] {
  return screen.getAllByTestId('pick-title').map((title) => title.props.children);
}
