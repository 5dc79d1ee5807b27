import times from 'lodash/times';

import type { Sentence } from '@/types/catalogue';
import type { PauseLength, PracticeMode, RepeatMode } from '@/types/practice';

export const GAP_DURATION_MS = 600;
const REACTION_TIME_MS = 700;
const RECALL_TIME_MS = 1500;
const PAUSE_FACTORS: Record<PauseLength, number> = { short: 1, normal: 1.4, long: 2 };

/** `sentence` and `recording` are audible. `turn` (the learner speaks) and `gap` are silent. */
export type StepKind = 'sentence' | 'recording' | 'turn' | 'gap';

/**
 * How much one run plays. `dialogue` and `sentence` follow the practice and repeat modes; the
 * other scopes play fixed steps once.
 */
export type PlaybackScope = 'dialogue' | 'sentence' | 'original' | 'recording' | 'comparison';

export interface PlaybackStep {
  kind: StepKind;
  sentenceIndex: number;
  /** Index among the steps of this sentence. */
  stepIndex: number;
}

export interface PlaybackRules {
  sentences: readonly Pick<Sentence, 'speaker'>[];
  scope: PlaybackScope;
  mode: PracticeMode;
  repeatMode: RepeatMode;
  repetitionCount: number;
  learnerSpeaker: string | null;
}

const FIXED_STEP_KINDS: Partial<Record<PlaybackScope, StepKind[]>> = {
  original: ['sentence'],
  recording: ['recording'],
  comparison: ['sentence', 'gap', 'recording'],
};

/** True for a scope that ignores the practice and repeat modes. */
export function isFixedScope(scope: PlaybackScope): boolean {
  return scope in FIXED_STEP_KINDS;
}

function listStepKinds(rules: PlaybackRules, sentenceIndex: number): StepKind[] {
  const sentence = rules.sentences[sentenceIndex];
  if (!sentence) return [];
  const fixedKinds = FIXED_STEP_KINDS[rules.scope];
  if (fixedKinds) return fixedKinds;
  if (rules.mode === 'shadow') {
    return times<StepKind[]>(rules.repetitionCount, () => ['sentence', 'turn']).flat();
  }
  if (rules.mode === 'rolePlay' && sentence.speaker === rules.learnerSpeaker) {
    return ['turn', 'sentence'];
  }
  return ['sentence'];
}

function getStep(
  rules: PlaybackRules,
  sentenceIndex: number,
  stepIndex: number,
): PlaybackStep | null {
  const kind = listStepKinds(rules, sentenceIndex)[stepIndex];
  return kind ? { kind, sentenceIndex, stepIndex } : null;
}

export function getFirstStep(rules: PlaybackRules, sentenceIndex: number): PlaybackStep | null {
  return getStep(rules, sentenceIndex, 0);
}

/** Returns the step that follows `step`, or null when the run is over. */
export function getNextStep(rules: PlaybackRules, step: PlaybackStep): PlaybackStep | null {
  const { sentenceIndex, stepIndex } = step;
  const stepInSentence = getStep(rules, sentenceIndex, stepIndex + 1);
  if (stepInSentence || isFixedScope(rules.scope)) return stepInSentence;

  if (rules.repeatMode === 'sentence') {
    return step.kind === 'sentence'
      ? { kind: 'gap', sentenceIndex, stepIndex: stepIndex + 1 }
      : getFirstStep(rules, sentenceIndex);
  }
  if (rules.scope === 'sentence') return null;
  if (rules.repeatMode === 'dialogue') {
    return getFirstStep(rules, (sentenceIndex + 1) % rules.sentences.length);
  }
  // Dictation waits for the learner's answer.
  return rules.mode === 'dictation' ? null : getFirstStep(rules, sentenceIndex + 1);
}

/** Returns the one-based repetition of a Shadow step; each repetition is a sentence and a turn. */
export function getRepetitionNumber(step: PlaybackStep): number {
  return Math.floor(step.stepIndex / 2) + 1;
}

interface TurnParameters {
  clipDurationMs: number;
  speed: number;
  pauseLength: PauseLength;
  mode: PracticeMode;
}

export function getTurnDurationMs({
  clipDurationMs,
  speed,
  pauseLength,
  mode,
}: TurnParameters): number {
  const speakingTimeMs = (clipDurationMs / speed) * PAUSE_FACTORS[pauseLength];
  return Math.round(speakingTimeMs + (mode === 'rolePlay' ? RECALL_TIME_MS : REACTION_TIME_MS));
}

const PRELOAD_STEP_COUNT = 3;

/** Lists the sentences whose clips are due within the next steps, or on a press of Next. */
export function listUpcomingSentenceIndices(rules: PlaybackRules, step: PlaybackStep): number[] {
  const indices = new Set<number>();
  let upcomingStep = getNextStep(rules, step);
  for (let stepCount = 0; upcomingStep && stepCount < PRELOAD_STEP_COUNT; stepCount += 1) {
    if (upcomingStep.kind === 'sentence') indices.add(upcomingStep.sentenceIndex);
    upcomingStep = getNextStep(rules, upcomingStep);
  }
  if (step.sentenceIndex + 1 < rules.sentences.length) indices.add(step.sentenceIndex + 1);
  return [...indices];
}
