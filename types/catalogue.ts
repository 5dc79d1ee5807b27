import { z } from 'zod';

export const LEVELS = ['A1', 'A2', 'B1', 'B2'] as const;
export const MIN_SENTENCE_COUNT = 2;
export const MAX_SENTENCE_COUNT = 60;

/** Limit on the uncompressed payload. Two cached versions of this size fit Android's storage cap. */
export const MAX_CATALOGUE_BYTES = 64 * 1024 * 1024;

const requiredTextSchema = z.string().min(1);
const versionSchema = z.int().nonnegative();

export const levelSchema = z.enum(LEVELS);

export const manifestSchema = z.object({ version: versionSchema });

export const dialogueSchema = z.compile(
  z.object({
    id: requiredTextSchema,
    level: levelSchema,
    topic: requiredTextSchema,
    title: requiredTextSchema,
    sentenceCount: z.int().min(MIN_SENTENCE_COUNT).max(MAX_SENTENCE_COUNT),
    catalogueVersion: versionSchema,
  }),
);

export const sentenceSchema = z.object({
  id: requiredTextSchema,
  dialogueId: z.string(),
  index: z.number(),
  speaker: z.string(),
  english: requiredTextSchema,
  korean: z.string(),
  audioKey: requiredTextSchema,
  durationMs: z.number().positive(),
});

export const expressionNoteSchema = z.object({
  sentenceId: z.string(),
  phrase: requiredTextSchema,
  meaning: z.string(),
  explanation: z.string(),
});

export type Level = z.infer<typeof levelSchema>;
export type Manifest = z.infer<typeof manifestSchema>;
export type Dialogue = z.infer<typeof dialogueSchema>;
export type Sentence = z.infer<typeof sentenceSchema>;
export type ExpressionNote = z.infer<typeof expressionNoteSchema>;

/** The body of `GET /catalogue`. */
export interface Catalogue {
  version: number;
  dialogues: Dialogue[];
  sentences: Sentence[];
  expressionNotes: ExpressionNote[];
}
