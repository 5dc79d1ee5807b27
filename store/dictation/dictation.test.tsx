import { selectCurrentSentence } from '@/store/playback/selectors';
import { togglePlayback } from '@/store/playback/thunks';
import { closeDialogue, openDialogue, switchMode } from '@/store/player/thunks';
import { performAction } from '@/tests/support/phone/clock';
import { TEA_DIALOGUE } from '@/tests/support/phone/dialogues';
import { phone } from '@/tests/support/phone/fakePhone';
import {
  dispatchActions,
  getPlayback,
  launchPlayerStore,
  store,
  waitForPlaybackEnd,
} from '@/tests/support/phone/storeDriver';

import { selectAttempt, selectMissedSentences } from './selectors';
import { answerRevealed, answerTyped } from './slice';
import {
  advanceDictation,
  checkAnswer,
  redoMissedSentences,
  retryAnswer,
  starMissedSentences,
} from './thunks';

const listMissedIndices = () => selectMissedSentences(store.getState()).map(({ index }) => index);

function submitAnswer(typedText: string) {
  const sentence = selectCurrentSentence(store.getState());
  return dispatchActions(
    answerTyped({ sentenceIndex: sentence.index, typedText }),
    checkAnswer(sentence),
  );
}

beforeEach(async () => {
  await launchPlayerStore();
  await dispatchActions(switchMode('dictation'));
});

test('Play stops after one sentence to wait for the answer', async () => {
  await dispatchActions(togglePlayback());
  await waitForPlaybackEnd();

  expect(phone.player.startedSounds).toEqual(['s-0002-00']);
});

test('a blank answer is not graded', async () => {
  await submitAnswer('   ');

  expect(selectAttempt(store.getState(), 0).status).toBe('typing');
});

test('Try again clears the answer and replays the sentence', async () => {
  await submitAnswer('wrong');

  await dispatchActions(retryAnswer(0));

  expect(selectAttempt(store.getState(), 0)).toMatchObject({ status: 'typing', typedText: '' });
  expect(phone.player.currentSound).toBe('s-0002-00');
});

test('only the first answer counts towards the score', async () => {
  await submitAnswer('wrong');
  await dispatchActions(retryAnswer(0));

  await submitAnswer('Can I get a green tea?');

  expect(listMissedIndices()).toContain(0);
});

test('typed text survives a visit to another mode', async () => {
  await dispatchActions(answerTyped({ sentenceIndex: 0, typedText: 'can I' }));

  await dispatchActions(switchMode('listen'), switchMode('dictation'));

  expect(selectAttempt(store.getState(), 0).typedText).toBe('can I');
});

test('reopening the dialogue discards the answers', async () => {
  await submitAnswer('wrong');

  await dispatchActions(closeDialogue(), openDialogue(TEA_DIALOGUE.id));

  expect(store.getState().dictation.attempts).toEqual({});
});

describe('after a wrong, a correct and a revealed answer', () => {
  beforeEach(async () => {
    await submitAnswer('wrong');
    await dispatchActions(advanceDictation());
    await submitAnswer('for here or to go');
    await dispatchActions(advanceDictation(), answerRevealed(2), advanceDictation());
  });

  test('the wrong and the revealed sentence are missed', () => {
    expect(listMissedIndices()).toEqual([0, 2]);
  });

  test('Redo missed visits only the missed sentences', async () => {
    await dispatchActions(redoMissedSentences());
    expect(getPlayback().currentIndex).toBe(0);

    await dispatchActions(advanceDictation());

    expect(getPlayback().currentIndex).toBe(2);
  });

  test('offline, Redo missed still moves to the first missed sentence', async () => {
    await performAction(() => phone.setOnline(false));

    await dispatchActions(redoMissedSentences());

    expect(getPlayback().currentIndex).toBe(0);
  });

  test('a correct answer in the redo round raises the score', async () => {
    await dispatchActions(redoMissedSentences());

    await submitAnswer('can i get a green tea');

    expect(listMissedIndices()).toEqual([2]);
  });

  test('Star missed stars the missed sentences', async () => {
    await dispatchActions(starMissedSentences());

    expect(Object.keys(store.getState().stars)).toEqual(['s-0002-00', 's-0002-02']);
  });

  test('Star missed removes no existing star', async () => {
    await dispatchActions(starMissedSentences(), starMissedSentences());

    expect(Object.keys(store.getState().stars)).toEqual(['s-0002-00', 's-0002-02']);
  });
});
