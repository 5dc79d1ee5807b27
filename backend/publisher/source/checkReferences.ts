import { existsSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { MAX_RECORDING_BYTES } from './limits';
import { normalizeEnglish, normalizeText } from './normalizeText';
import { createFieldProblem, describeValue, type FieldPath, type FieldProblem } from './problems';
import type { YamlFile } from './readYamlFile';

// These schemas drop what `sourceFileSchema` rejects, so that one run also reports the broken
// references of a dialogue that has malformed fields.
const textSchema = z.string().overwrite(normalizeText);
const optionalTextSchema = textSchema.optional().catch(undefined);
const optionalEnglishSchema = z.string().overwrite(normalizeEnglish).optional().catch(undefined);
const sentenceSchema = z
  .object({
    id: optionalTextSchema,
    speaker: optionalTextSchema,
    english: optionalEnglishSchema,
    recording: z.string().trim().optional().catch(undefined),
    notes: z.array(z.object({ phrase: optionalEnglishSchema }).catch({})).catch([]),
  })
  .catch({ notes: [] });
const dialogueSchema = z
  .object({
    id: optionalTextSchema,
    topic: optionalTextSchema,
    voices: z.record(textSchema, optionalTextSchema).optional().catch(undefined),
    sentences: z.array(sentenceSchema).catch([]),
  })
  .catch({ sentences: [] });
const fileSchema = z.array(dialogueSchema).catch([]);

/** Shared by all files of one run. `checkReferences` adds each file's entries to the maps. */
export interface SourceIndex {
  voiceNames: string[];
  /** The `file:line` of each id. */
  idLocations: Map<string, string>;
  /** The first spelling of each topic, keyed by its lowercase letters and digits. */
  topicSpellings: Map<string, string>;
}

interface ReferenceContext extends SourceIndex {
  file: YamlFile;
}

export function resolveRecordingPath(sourceFilePath: string, recording: string): string {
  return path.resolve(path.dirname(sourceFilePath), recording);
}

function* checkId(
  id: string,
  fieldPath: FieldPath,
  { file, idLocations }: ReferenceContext,
): Generator<FieldProblem> {
  const firstLocation = idLocations.get(id);
  if (firstLocation) {
    yield createFieldProblem(fieldPath, `must be unique (first used at ${firstLocation})`, id);
  } else {
    idLocations.set(id, `${file.filePath}:${file.getLine(fieldPath)}`);
  }
}

/** The app would show `Travel` and `travel.` as two topics. */
function* checkTopic(
  topic: string,
  fieldPath: FieldPath,
  { topicSpellings }: ReferenceContext,
): Generator<FieldProblem> {
  const key = topic
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');
  const firstSpelling = topicSpellings.get(key) ?? topic;
  topicSpellings.set(key, firstSpelling);
  if (topic !== firstSpelling) {
    yield createFieldProblem(fieldPath, `must have one spelling (first "${firstSpelling}")`, topic);
  }
}

function* checkRecording(
  recording: string,
  fieldPath: FieldPath,
  { file }: ReferenceContext,
): Generator<FieldProblem> {
  const recordingPath = resolveRecordingPath(file.filePath, recording);
  const stats = existsSync(recordingPath) ? statSync(recordingPath) : undefined;
  if (!stats?.isFile()) {
    yield createFieldProblem(fieldPath, 'must exist, relative to the YAML file', recording);
  } else if (stats.size > MAX_RECORDING_BYTES) {
    yield createFieldProblem(fieldPath, `must be at most ${MAX_RECORDING_BYTES} bytes`, recording);
  }
}

function* checkSentence(
  { id, speaker, english, recording, notes }: z.infer<typeof sentenceSchema>,
  speakers: string[] | undefined,
  fieldPath: FieldPath,
  context: ReferenceContext,
): Generator<FieldProblem> {
  if (id) yield* checkId(id, [...fieldPath, 'id'], context);
  if (recording) yield* checkRecording(recording, [...fieldPath, 'recording'], context);
  if (speaker && speakers && !speakers.includes(speaker)) {
    const rule = `must be a key of voices (${speakers.join(', ')})`;
    yield createFieldProblem([...fieldPath, 'speaker'], rule, speaker);
  }
  for (const [noteIndex, { phrase }] of notes.entries()) {
    if (phrase && english && !english.includes(phrase)) {
      const rule = `must occur verbatim in ${describeValue(english)}`;
      yield createFieldProblem([...fieldPath, 'notes', noteIndex, 'phrase'], rule, phrase);
    }
  }
}

/** Checks the rules that relate one field to another field, another file or the voices. */
export function* checkReferences(context: ReferenceContext): Generator<FieldProblem> {
  const { file, voiceNames } = context;

  for (const [index, { id, topic, voices, sentences }] of fileSchema.parse(file.value).entries()) {
    if (id) yield* checkId(id, [index, 'id'], context);
    if (topic) yield* checkTopic(topic, [index, 'topic'], context);

    for (const [speaker, voiceName] of Object.entries(voices ?? {})) {
      if (voiceName !== undefined && !voiceNames.includes(voiceName)) {
        const rule = `must be one of ${voiceNames.join(', ')}`;
        yield createFieldProblem([index, 'voices', speaker], rule, voiceName);
      }
    }
    const speakers = voices && Object.keys(voices);
    for (const [sentenceIndex, sentence] of sentences.entries()) {
      yield* checkSentence(sentence, speakers, [index, 'sentences', sentenceIndex], context);
    }
  }
}
