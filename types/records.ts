import { z } from 'zod';

import { levelSchema } from './catalogue';
import { PAUSE_LENGTHS, PRACTICE_MODES, SPEEDS } from './practice';

export const DAILY_COUNT_RANGE = { min: 1, max: 10 };
export const SHADOW_REPETITION_RANGE = { min: 1, max: 5 };
export const LANGUAGE_PREFERENCES = ['system', 'ko', 'en'] as const;

/** Timestamps are ISO 8601 strings in UTC, so they sort as text. */
const timestampSchema = z.string();
const hexSchema = z.string().regex(/^[0-9a-f]+$/);

export const installationSchema = z.object({ salt: hexSchema });

export const settingsSchema = z.object({
  level: levelSchema,
  dailyCount: z.int().min(DAILY_COUNT_RANGE.min).max(DAILY_COUNT_RANGE.max),
  continueStudy: z.boolean(),
  defaultSpeed: z.literal(SPEEDS),
  showEnglish: z.boolean(),
  showTranslation: z.boolean(),
  onboarded: z.boolean(),
  shadowRepetitionCount: z.int().min(SHADOW_REPETITION_RANGE.min).max(SHADOW_REPETITION_RANGE.max),
  pauseLength: z.enum(PAUSE_LENGTHS),
  explainedModes: z.array(z.enum(PRACTICE_MODES)),
  language: z.enum(LANGUAGE_PREFERENCES),
});

const dailyPickSchema = z.object({ dialogueId: z.string(), replaced: z.boolean() });

/** One day's picks. A pick's slot is its index in `picks`. */
export const dailyPlanSchema = z.object({
  date: z.iso.date(),
  level: levelSchema,
  dailyCount: settingsSchema.shape.dailyCount,
  seed: z.string(),
  picks: z.array(dailyPickSchema),
  swappedOutIds: z.array(z.string()),
});

export const progressSchema = z.compile(
  z.object({
    dialogueId: z.string(),
    completedAt: timestampSchema.nullable(),
    lastSentenceIndex: z.int().nonnegative(),
    lastOpenedAt: timestampSchema,
  }),
);

export const starSchema = z.compile(
  z.object({
    sentenceId: z.string(),
    dialogueId: z.string(),
    createdAt: timestampSchema,
  }),
);

export const downloadSchema = z.compile(
  z.discriminatedUnion('state', [
    z.object({ dialogueId: z.string(), state: z.enum(['downloading', 'failed']) }),
    z.object({
      dialogueId: z.string(),
      state: z.literal('done'),
      downloadedAt: timestampSchema,
      bytes: z.number(),
      /** A random name, so no catalogue string ever becomes part of a path. */
      directoryName: hexSchema,
      /** `audioKeys[n]` is stored as `<directoryName>/<n>.mp3`. */
      audioKeys: z.array(z.string()),
      /** The latest catalogue version against which `audioKeys` was verified. */
      catalogueVersion: z.number(),
    }),
  ]),
);

export const catalogueMetaSchema = z.object({
  version: z.int(),
  fetchedAt: timestampSchema,
  /** Counts cache writes, so that refetching the same version never overwrites keys in use. */
  revision: z.int(),
  /** The string length of each index value: both the key count and an integrity check. */
  indexLengths: z.array(z.int()).min(1),
});

export type Installation = z.infer<typeof installationSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type DailyPick = z.infer<typeof dailyPickSchema>;
export type DailyPlan = z.infer<typeof dailyPlanSchema>;
export type Progress = z.infer<typeof progressSchema>;
export type Star = z.infer<typeof starSchema>;
export type Download = z.infer<typeof downloadSchema>;
export type CompletedDownload = Extract<Download, { state: 'done' }>;
export type CatalogueMeta = z.infer<typeof catalogueMetaSchema>;
