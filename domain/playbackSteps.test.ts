import * as fc from 'fast-check';

import { PRACTICE_MODES } from '@/types/practice';

import {
  getFirstStep,
  getNextStep,
  getTurnDurationMs,
  listUpcomingSentenceIndices,
  type PlaybackRules,
} from './playbackSteps';

const DEFAULT_RULES: PlaybackRules = {
  sentences: [{ speaker: 'Ann' }, { speaker: 'Bo' }, { speaker: 'Cy' }],
  scope: 'dialogue',
  mode: 'listen',
  repeatMode: 'off',
  repetitionCount: 2,
  learnerSpeaker: 'Bo',
};

function listSteps(rules: PlaybackRules, sentenceIndex: number, maxStepCount: number) {
  const steps = [];
  let step = getFirstStep(rules, sentenceIndex);
  while (step && steps.length < maxStepCount) {
    steps.push(step);
    step = getNextStep(rules, step);
  }
  return steps;
}

describe('the first five steps from sentence 1', () => {
  test.each([
    [{}, 'sentence 1, sentence 2'],
    [{ scope: 'sentence' }, 'sentence 1'],
    [{ scope: 'sentence', repeatMode: 'dialogue' }, 'sentence 1'],
    [{ repeatMode: 'sentence' }, 'sentence 1, gap 1, sentence 1, gap 1, sentence 1'],
    [{ repeatMode: 'dialogue' }, 'sentence 1, sentence 2, sentence 0, sentence 1, sentence 2'],
    [{ mode: 'shadow' }, 'sentence 1, turn 1, sentence 1, turn 1, sentence 2'],
    [
      { mode: 'shadow', repeatMode: 'sentence' },
      'sentence 1, turn 1, sentence 1, turn 1, sentence 1',
    ],
    [{ mode: 'rolePlay' }, 'turn 1, sentence 1, sentence 2'],
    [{ mode: 'rolePlay', repeatMode: 'sentence' }, 'turn 1, sentence 1, gap 1, turn 1, sentence 1'],
    [{ mode: 'dictation' }, 'sentence 1'],
    [{ scope: 'original', mode: 'shadow', repeatMode: 'sentence' }, 'sentence 1'],
    [{ scope: 'comparison', repeatMode: 'dialogue' }, 'sentence 1, gap 1, recording 1'],
  ])('with %j are: %s', (overrides, expectedSteps) => {
    const steps = listSteps({ ...DEFAULT_RULES, ...overrides }, 1, 5);

    expect(steps.map((step) => `${step.kind} ${step.sentenceIndex}`).join(', ')).toBe(
      expectedSteps,
    );
  });
});

test.each([-1, 3])('there is no first step at the out-of-range index %i', (sentenceIndex) => {
  expect(getFirstStep(DEFAULT_RULES, sentenceIndex)).toBeNull();
});

test('Shadow moves on when repetitionCount drops below the repetition in progress', () => {
  const rules = { ...DEFAULT_RULES, mode: 'shadow', repetitionCount: 1 };

  const step = getNextStep(rules, { kind: 'turn', sentenceIndex: 0, stepIndex: 5 });

  expect(step).toEqual({ kind: 'sentence', sentenceIndex: 1, stepIndex: 0 });
});

test.each([
  ['shadow', 1, 3500],
  ['shadow', 0.5, 6300],
  ['rolePlay', 1, 4300],
])('a normal %s turn for a 2 s clip at speed %s lasts %i ms', (mode, speed, expectedMs) => {
  expect(getTurnDurationMs({ clipDurationMs: 2000, speed, pauseLength: 'normal', mode })).toBe(
    expectedMs,
  );
});

test.each([
  [{}, 0, [1, 2]],
  [{}, 2, []],
  [{ scope: 'sentence' }, 0, [1]],
  [{ mode: 'shadow' }, 0, [0, 1]],
  [{ repeatMode: 'dialogue' }, 2, [0, 1, 2]],
])(
  'with %j, the clips due after sentence %i are %j',
  (overrides, sentenceIndex, expectedIndices) => {
    const rules = { ...DEFAULT_RULES, ...overrides };

    expect(listUpcomingSentenceIndices(rules, getFirstStep(rules, sentenceIndex))).toEqual(
      expectedIndices,
    );
  },
);

describe('for any rules', () => {
  const speakers = fc.constantFrom('Ann', 'Bo', 'Cy');
  const anyRules = fc.record({
    sentences: fc.array(fc.record({ speaker: speakers }), { minLength: 2, maxLength: 12 }),
    scope: fc.constantFrom('dialogue', 'sentence', 'original', 'recording', 'comparison'),
    mode: fc.constantFrom(...PRACTICE_MODES),
    repeatMode: fc.constantFrom('off', 'sentence', 'dialogue'),
    repetitionCount: fc.integer({ min: 1, max: 5 }),
    learnerSpeaker: speakers,
  });
  const assertProperty = (checkRules) =>
    fc.assert(fc.property(anyRules, checkRules), { seed: 20260310 });

  test('every step has a sentence index in range', () =>
    assertProperty((rules) => {
      const steps = listSteps(rules, 0, 200);

      expect(steps.filter(({ sentenceIndex }) => !rules.sentences[sentenceIndex])).toEqual([]);
    }));

  test('a run with repeat off ends', () =>
    assertProperty((rules) => {
      expect(listSteps({ ...rules, repeatMode: 'off' }, 0, 200).length).toBeLessThan(200);
    }));

  test.each(['sentence', 'dialogue'])('Play All with %s repeat never ends', (repeatMode) =>
    assertProperty((rules) => {
      expect(listSteps({ ...rules, scope: 'dialogue', repeatMode }, 0, 200)).toHaveLength(200);
    }),
  );

  test.each(['listen', 'rolePlay'])('Play All in %s mode plays each clip once, in order', (mode) =>
    assertProperty((rules) => {
      const steps = listSteps({ ...rules, mode, scope: 'dialogue', repeatMode: 'off' }, 0, 200);

      const clipSteps = steps.filter(({ kind }) => kind === 'sentence');
      expect(clipSteps.map(({ sentenceIndex }) => sentenceIndex)).toEqual([
        ...rules.sentences.keys(),
      ]);
    }),
  );
});
