import { readFileSync } from 'node:fs';
import path from 'node:path';

import { stringify } from 'yaml';

import { loadSpeechConfig } from '@/backend/publisher/audio/speechConfig';
import { loadLibrary } from '@/backend/publisher/loadLibrary';
import { publishLibrary, type PublishOptions } from '@/backend/publisher/publishLibrary';
import { findSourceFiles } from '@/backend/publisher/source/loadDialogues';
import { readCurrentCatalogue } from '@/backend/storage/readStorage';

import { createTemporaryDirectory, writeTestFile } from './temporaryDirectory';

export function createSentence(id: string, english: string, overrides: object = {}) {
  return { id, speaker: 'Mina', english, korean: '안녕하세요.', ...overrides };
}

export function createDialogue(id: string, overrides: object = {}) {
  return {
    id,
    level: 'B1',
    topic: 'Greetings',
    title: 'First meeting',
    voices: { Mina: 'female' },
    sentences: [createSentence(`${id}-a`, 'Hello.'), createSentence(`${id}-b`, 'Good morning.')],
    ...overrides,
  };
}

/** Creates temporary content with the stand-in voice, and a path for its storage directory. */
export function createWorkspace(dialogues: object[] = [createDialogue('d-1')]) {
  const directory = createTemporaryDirectory();
  const storageDirectory = path.join(directory, 'storage');
  const writeFile = (relativePath: string, data: string | Buffer) =>
    writeTestFile(directory, relativePath, data);
  const writeDialogues = (values: object[]) => writeFile('source/a.yaml', stringify(values));

  const command = [process.execPath, require.resolve('./standInVoice.js'), '{output}', directory];
  const contentPaths = {
    sourceDirectory: path.dirname(writeDialogues(dialogues)),
    voicesFile: writeFile('voices.yaml', stringify({ female: { command } })),
    respellingsFile: writeFile('respellings.yaml', ''),
  };
  const voiceLogPath = writeFile('voice.log', '');
  const loadContent = async () =>
    loadLibrary(
      await findSourceFiles(contentPaths.sourceDirectory),
      await loadSpeechConfig(contentPaths),
    );

  return {
    ...contentPaths,
    storageDirectory,
    writeFile,
    writeDialogues,
    loadContent,
    publishContent: async (options: Partial<PublishOptions> = {}) =>
      publishLibrary(await loadContent(), { storageDirectory, concurrency: 1, ...options }),
    readCatalogue: async () => (await readCurrentCatalogue(storageDirectory))!,
    /** The input of every voice command so far. */
    readVoiceInputs: () => readFileSync(voiceLogPath, 'utf8').split('\n').slice(0, -1),
    getMediaPath: (audioKey: string) => path.join(storageDirectory, 'media', audioKey),
  };
}
