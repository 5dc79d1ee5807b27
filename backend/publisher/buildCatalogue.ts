import { type Catalogue, MAX_CATALOGUE_BYTES } from '@/types/catalogue';

import { MAX_CLIP_DURATION_MS } from './audio/clipFormat';
import type { LibraryDialogue, LibrarySentence } from './loadLibrary';

export function buildCatalogue(
  library: LibraryDialogue[],
  version: number,
  getDurationMs: (sentence: LibrarySentence) => number,
): Catalogue {
  return {
    version,
    dialogues: library.map(({ id, level, topic, title, sentences }) => ({
      id,
      level,
      topic,
      title,
      sentenceCount: sentences.length,
      catalogueVersion: version,
    })),
    sentences: library.flatMap((dialogue) =>
      dialogue.sentences.map((sentence, index) => ({
        id: sentence.id,
        dialogueId: dialogue.id,
        index,
        speaker: sentence.speaker,
        english: sentence.english,
        korean: sentence.korean,
        audioKey: sentence.audioKey,
        durationMs: getDurationMs(sentence),
      })),
    ),
    expressionNotes: library
      .flatMap((dialogue) => dialogue.sentences)
      .flatMap((sentence) => sentence.notes.map((note) => ({ sentenceId: sentence.id, ...note }))),
  };
}

export function replaceCatalogueVersion(catalogue: Catalogue, version: number): Catalogue {
  const dialogues = catalogue.dialogues.map((dialogue) => ({
    ...dialogue,
    catalogueVersion: version,
  }));
  return { ...catalogue, version, dialogues };
}

/**
 * Throws if the app would refuse the catalogue as empty or too large. The size is an upper bound,
 * since durations are unknown before synthesis.
 */
export function assertCatalogueSize(library: LibraryDialogue[], version: number): void {
  if (library.length === 0) {
    throw new Error('The source must contain at least 1 dialogue, received 0');
  }
  const catalogue = buildCatalogue(library, version, () => MAX_CLIP_DURATION_MS);
  const byteCount = Buffer.byteLength(JSON.stringify(catalogue));
  if (byteCount > MAX_CATALOGUE_BYTES) {
    throw new Error(
      `The catalogue must be at most ${MAX_CATALOGUE_BYTES} bytes, received ${byteCount}`,
    );
  }
}
