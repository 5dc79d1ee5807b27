import { z } from 'zod';

import { LEVELS, MAX_SENTENCE_COUNT, MIN_SENTENCE_COUNT } from '@/types/catalogue';

import { MAX_ID_LENGTH, MAX_NOTE_COUNT, MAX_TEXT_LENGTHS } from './limits';
import { normalizeEnglish, normalizeText } from './normalizeText';

const SENTENCE_COUNT_RULE = `must have ${MIN_SENTENCE_COUNT} to ${MAX_SENTENCE_COUNT} items`;

function createTextSchema(maxLength: number, normalize = normalizeText): z.ZodString {
  return z
    .string()
    .overwrite(normalize)
    .refine((text) => text !== '', 'must not be empty')
    .regex(/^[^\p{Cc}\uFFFD]*$/u, 'must not contain control or replacement characters')
    .refine(
      (text) => JSON.stringify(text).length - '""'.length <= maxLength,
      `must be at most ${maxLength} characters`,
    );
}

const normalizedTextSchema = z.string().overwrite(normalizeText);

// Ids become path segments of audio keys.
const idSchema = normalizedTextSchema.regex(
  new RegExp(`^\\w[\\w-]{0,${MAX_ID_LENGTH - 1}}$`),
  `must be 1 to ${MAX_ID_LENGTH} ASCII letters, digits, "_" or non-leading "-"`,
);

const englishSchema = createTextSchema(MAX_TEXT_LENGTHS.english, normalizeEnglish)
  .regex(/^\P{Script=Hangul}*$/u, 'must not contain Hangul')
  .regex(/^$|[\p{L}\d]/u, 'must contain a letter or a digit');

const noteSchema = z.strictObject({
  phrase: createTextSchema(MAX_TEXT_LENGTHS.phrase, normalizeEnglish),
  meaning: createTextSchema(MAX_TEXT_LENGTHS.meaning),
  explanation: createTextSchema(MAX_TEXT_LENGTHS.explanation),
});

const sentenceSchema = z.strictObject({
  id: idSchema,
  speaker: createTextSchema(MAX_TEXT_LENGTHS.speaker),
  english: englishSchema,
  spoken: englishSchema.optional(),
  korean: createTextSchema(MAX_TEXT_LENGTHS.korean),
  recording: z
    .string()
    .trim()
    .regex(/\.(wav|m4a|mp3)$/i, 'must be a wav, m4a or mp3 file')
    .optional(),
  notes: z
    .array(noteSchema)
    .max(MAX_NOTE_COUNT, `must have at most ${MAX_NOTE_COUNT} items`)
    .default([]),
});

const dialogueSchema = z.strictObject({
  id: idSchema,
  level: normalizedTextSchema
    .toUpperCase()
    .pipe(z.enum(LEVELS, `must be one of ${LEVELS.join(', ')}`)),
  topic: createTextSchema(MAX_TEXT_LENGTHS.topic),
  title: createTextSchema(MAX_TEXT_LENGTHS.title, normalizeEnglish),
  voices: z.record(normalizedTextSchema, normalizedTextSchema),
  sentences: z
    .array(sentenceSchema)
    .min(MIN_SENTENCE_COUNT, SENTENCE_COUNT_RULE)
    .max(MAX_SENTENCE_COUNT, SENTENCE_COUNT_RULE),
});

export const sourceFileSchema = z.array(dialogueSchema);

export type SourceSentence = z.infer<typeof sentenceSchema>;
export type SourceDialogue = z.infer<typeof dialogueSchema> & { filePath: string };
