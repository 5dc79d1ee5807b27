export const SPEEDS = [0.5, 0.75, 1, 1.25, 1.5] as const;
export const PRACTICE_MODES = ['listen', 'shadow', 'rolePlay', 'dictation'] as const;
export const PAUSE_LENGTHS = ['short', 'normal', 'long'] as const;

export type Speed = (typeof SPEEDS)[number];
export type PracticeMode = (typeof PRACTICE_MODES)[number];
export type PauseLength = (typeof PAUSE_LENGTHS)[number];
export type RepeatMode = 'off' | 'sentence' | 'dialogue';
