import * as fc from 'fast-check';

import { closeDialogue, openDialogue, switchMode } from '@/store/player/thunks';
import { recordingStopRequested } from '@/store/recording/slice';
import { startRecording } from '@/store/recording/thunks';
import { advanceTime } from '@/tests/support/phone/clock';
import { TEA_DIALOGUE } from '@/tests/support/phone/dialogues';
import { phone } from '@/tests/support/phone/fakePhone';
import {
  dispatchActions,
  getPlayback,
  launchStore,
  store,
} from '@/tests/support/phone/storeDriver';
import { PRACTICE_MODES, SPEEDS } from '@/types/practice';

import { learnerSpeakerChanged, repeatModeCycled, speedChanged } from './slice';
import { skipSentence, startPlayback, togglePlayback } from './thunks';

const INPUT_HANDLERS = {
  tapSentence: (index) => store.dispatch(startPlayback(index, 'sentence')),
  togglePlayback: () => store.dispatch(togglePlayback()),
  skipSentence: (offset) => store.dispatch(skipSentence(offset)),
  switchMode: (mode) => store.dispatch(switchMode(mode)),
  changeSpeed: (speed) => store.dispatch(speedChanged(speed)),
  changeRole: (speaker) => store.dispatch(learnerSpeakerChanged(speaker)),
  cycleRepeatMode: () => store.dispatch(repeatModeCycled()),
  startRecording: () => store.dispatch(startRecording()),
  stopRecording: () => store.dispatch(recordingStopRequested()),
  emitFinishEvent: () => phone.player.emitStatus({ didJustFinish: true }),
  unplugHeadphones: () => phone.audio.unplugHeadphones(),
};

function createInput(name: keyof typeof INPUT_HANDLERS, values: readonly unknown[] = [undefined]) {
  return fc.record({
    name: fc.constant(name),
    value: fc.constantFrom(...values),
    delayMs: fc.constantFrom(0, 20, 40, 60, 100, 600, 2060),
  });
}

const inputSequences = fc.array(
  fc.oneof(
    createInput('tapSentence', [-1, 0, 1, 2, 3]),
    { arbitrary: createInput('togglePlayback'), weight: 3 },
    createInput('skipSentence', [-1, 1]),
    createInput('switchMode', PRACTICE_MODES),
    createInput('changeSpeed', SPEEDS),
    createInput('changeRole', ['Joon', 'Cashier']),
    createInput('cycleRepeatMode'),
    createInput('startRecording'),
    createInput('stopRecording'),
    createInput('emitFinishEvent'),
    createInput('unplugHeadphones'),
  ),
  { maxLength: 30, size: 'max' },
);

async function assertProperty({ afterInput = () => {}, afterSequence = async () => {} }) {
  await launchStore();
  await fc.assert(
    fc.asyncProperty(inputSequences, async (inputs) => {
      await dispatchActions(closeDialogue(), openDialogue(TEA_DIALOGUE.id, 0));
      for (const { name, value, delayMs } of inputs) {
        INPUT_HANDLERS[name](value);
        await advanceTime(delayMs);
        afterInput();
      }
      await afterSequence();
    }),
    { seed: 20260310, numRuns: 60 },
  );
}

test('the sentence index stays in range under any input sequence', () =>
  assertProperty({ afterInput: () => expect([0, 1, 2]).toContain(getPlayback().currentIndex) }));

test("the only sound that ever plays is the current step's", () =>
  assertProperty({
    afterInput() {
      if (!phone.player.currentSound) return;
      const { status, step } = getPlayback();
      expect(status).toBe('playing');
      expect(phone.player.currentSound).toMatch(
        step.kind === 'sentence' ? `s-0002-0${step.sentenceIndex}` : 'silence',
      );
    },
  }));

test('nothing plays while the microphone records', () =>
  assertProperty({
    afterInput: () =>
      expect(phone.player.playing && phone.microphone.state === 'recording').toBe(false),
  }));

test('the controls never keep showing playback that makes no progress', () =>
  assertProperty({
    async afterSequence() {
      await advanceTime(2000);
      const getPosition = () => [phone.player.startedSounds.length, phone.player.currentTime];
      const initialPosition = getPosition();
      await advanceTime(200);
      if (getPlayback().status === 'playing') expect(getPosition()).not.toEqual(initialPosition);
    },
  }));

test('leaving the Player releases audio output and the microphone after any input sequence', () =>
  assertProperty({
    async afterSequence() {
      await dispatchActions(closeDialogue());
      expect(phone.player.playing).toBe(false);
      expect(phone.audio.hasAudioFocus).toBe(false);
      expect(phone.microphone).toMatchObject({ state: 'idle', recordingFiles: new Map() });
    },
  }));
