import times from 'lodash/times';

import * as speakerLineModule from '@/components/player/SpeakerLine';
import { launchPlayer, pressButton } from '@/tests/support/phone/appDriver';
import { advanceTime, waitForSound } from '@/tests/support/phone/clock';
import { TEA_DIALOGUE } from '@/tests/support/phone/dialogues';
import { phone } from '@/tests/support/phone/fakePhone';

// Each row has one SpeakerLine, which renders whenever the row does.
const renderSpy = jest.spyOn(speakerLineModule, 'SpeakerLine');

function listRenderedRowIndices() {
  return [...new Set(renderSpy.mock.calls.map(([{ sentence }]) => sentence.index))];
}

beforeEach(async () => {
  const { dialogues, sentences } = phone.backend.catalogue;
  const template = sentences.find(({ id }) => id === 's-0002-01');
  dialogues.find(({ id }) => id === TEA_DIALOGUE.id).sentenceCount = 60;
  sentences.push(
    ...times(57, (offset) => ({ ...template, id: `extra-${offset}`, index: 3 + offset })),
  );
  await launchPlayer();
  await pressButton('Play All');
  expect(listRenderedRowIndices()).toHaveLength(60);
  renderSpy.mockClear();
});

test('a highlight move in a 60-sentence dialogue re-renders two rows', async () => {
  await waitForSound('s-0002-01');

  expect(listRenderedRowIndices()).toEqual([0, 1]);
});

test('progress ticks re-render no row', async () => {
  await advanceTime(1500);

  expect(listRenderedRowIndices()).toEqual([]);
});
