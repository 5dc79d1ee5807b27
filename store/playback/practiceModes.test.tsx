import { switchMode } from '@/store/player/thunks';
import { settingsChanged } from '@/store/settings/slice';
import { performAction, waitForSound } from '@/tests/support/phone/clock';
import { DOG_DIALOGUE } from '@/tests/support/phone/dialogues';
import { phone } from '@/tests/support/phone/fakePhone';
import {
  dispatchActions,
  getPlayback,
  launchPlayerStore,
  waitForPlaybackEnd,
} from '@/tests/support/phone/storeDriver';

import { learnerSpeakerChanged, speedChanged } from './slice';
import { startPlayback, togglePlayback } from './thunks';

test.each(['shadow', 'rolePlay', 'dictation'])(
  'switching to %s stops the sound and keeps the sentence',
  async (mode) => {
    await launchPlayerStore();
    await dispatchActions(startPlayback(1, 'dialogue'));

    await dispatchActions(switchMode(mode));

    expect(phone.player.playing).toBe(false);
    expect(getPlayback()).toMatchObject({ status: 'idle', currentIndex: 1 });
  },
);

describe('Shadow', () => {
  const TURN = 'silence 3500 ms';

  beforeEach(async () => {
    await launchPlayerStore();
    await dispatchActions(switchMode('shadow'));
  });

  test('runs the whole dialogue, each sentence twice, with the screen locked', async () => {
    await dispatchActions(togglePlayback());

    await performAction(() => phone.setForeground(false));
    await waitForPlaybackEnd();

    expect(phone.player.startedSounds).toEqual(
      ['s-0002-00', 's-0002-01', 's-0002-02'].flatMap((clip) => [clip, TURN, clip, TURN]),
    );
  });

  test.each([
    { speed: 0.5, pauseLength: 'normal', expectedTurn: 'silence 6300 ms' },
    { speed: 1, pauseLength: 'short', expectedTurn: 'silence 2700 ms' },
    { speed: 1, pauseLength: 'long', expectedTurn: 'silence 4700 ms' },
  ])(
    'a $pauseLength pause after a 2 s clip at speed $speed is $expectedTurn',
    async ({ speed, pauseLength, expectedTurn }) => {
      await dispatchActions(
        settingsChanged({ pauseLength, shadowRepetitionCount: 1 }),
        speedChanged(speed),
      );

      await dispatchActions(startPlayback(2, 'sentence'));
      await waitForPlaybackEnd();

      expect(phone.player.startedSounds).toEqual(['s-0002-02', expectedTurn]);
    },
  );

  test('a speed change does not shorten the pause in progress', async () => {
    await dispatchActions(togglePlayback());
    await waitForSound(TURN);

    await dispatchActions(speedChanged(1.5));

    expect(phone.player.outputRate).toBe(1);
  });
});

describe('Role-play', () => {
  const TURN = 'silence 3600 ms';

  test("gives a turn before each of the learner's consecutive lines", async () => {
    await launchPlayerStore(DOG_DIALOGUE);

    await dispatchActions(switchMode('rolePlay'), togglePlayback());
    await waitForSound('s-0001-02');

    expect(phone.player.startedSounds).toEqual([TURN, 's-0001-00', TURN, 's-0001-01', 's-0001-02']);
  });

  test('plays both other speakers of a three-speaker dialogue without a turn', async () => {
    phone.backend.catalogue.sentences.find(({ id }) => id === 's-0002-02').speaker = 'Mina';
    await launchPlayerStore();

    await dispatchActions(switchMode('rolePlay'), learnerSpeakerChanged('Mina'), togglePlayback());
    await waitForPlaybackEnd();

    expect(phone.player.startedSounds).toEqual(['s-0002-00', 's-0002-01', TURN, 's-0002-02']);
  });

  test('taking another role stops the sound', async () => {
    await launchPlayerStore();
    await dispatchActions(switchMode('rolePlay'), startPlayback(1, 'dialogue'));

    await dispatchActions(learnerSpeakerChanged('Cashier'));

    expect(phone.player.playing).toBe(false);
  });
});
