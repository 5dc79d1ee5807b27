import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { ENCODING_ARGUMENTS } from './audio/clipFormat';
import type { AudioSource } from './audio/renderAudio';
import type { SpeechConfig } from './audio/speechConfig';
import { resolveRecordingPath } from './source/checkReferences';
import { loadDialogues } from './source/loadDialogues';
import type { SourceDialogue, SourceSentence } from './source/sourceSchema';

const HASH_LENGTH = 12;

export interface LibrarySentence extends SourceSentence {
  audioKey: string;
  audioSource: AudioSource;
}

export interface LibraryDialogue extends SourceDialogue {
  sentences: LibrarySentence[];
}

function getAudioSource(
  dialogue: SourceDialogue,
  { speaker, english, spoken, recording }: SourceSentence,
  speechConfig: SpeechConfig,
): AudioSource {
  if (recording) {
    return { kind: 'recording', filePath: resolveRecordingPath(dialogue.filePath, recording) };
  }
  // loadDialogues has checked both references.
  const voice = speechConfig.voices[dialogue.voices[speaker]!]!;
  return { kind: 'synthesis', voice, text: speechConfig.respellText(spoken ?? english) };
}

/** Covers every input of a clip and nothing else, so only an audible edit changes the hash. */
function hashAudioSource(source: AudioSource): string {
  return createHash('sha256')
    .update(ENCODING_ARGUMENTS.join(' '))
    .update(source.kind === 'recording' ? readFileSync(source.filePath) : JSON.stringify(source))
    .digest('hex')
    .slice(0, HASH_LENGTH);
}

/** Validates the source files and assigns every sentence its audio source and audio key. */
export async function loadLibrary(
  filePaths: string[],
  speechConfig: SpeechConfig,
): Promise<LibraryDialogue[]> {
  const dialogues = await loadDialogues(filePaths, Object.keys(speechConfig.voices));

  return dialogues.map((dialogue) => ({
    ...dialogue,
    sentences: dialogue.sentences.map((sentence) => {
      const audioSource = getAudioSource(dialogue, sentence, speechConfig);
      const audioKey = `${dialogue.id}/${sentence.id}-${hashAudioSource(audioSource)}.mp3`;
      return { ...sentence, audioKey, audioSource };
    }),
  }));
}
