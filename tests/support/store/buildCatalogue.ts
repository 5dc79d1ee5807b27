import range from 'lodash/range';

import type { Catalogue, Level, Sentence } from '@/types/catalogue';

export const DIALOGUE_IDS = range(1, 9).map((number) => `d-${number}`);

interface CatalogueOptions {
  version?: number;
  /** The B1 dialogues. Every catalogue also has the A1 dialogues `a-1` and `a-2`. */
  dialogueIds?: string[];
  sentenceCount?: number;
  editSentence?: (sentence: Sentence) => Partial<Sentence>;
}

export function buildSentence(dialogueId: string, index: number): Sentence {
  return {
    id: `${dialogueId}:${index}`,
    dialogueId,
    index,
    speaker: index % 2 === 0 ? 'Anna' : 'Ben',
    english: `Sentence ${index}.`,
    korean: `문장 ${index}.`,
    audioKey: `${dialogueId}/${index}.mp3`,
    durationMs: 2000,
  };
}

export function buildCatalogue({
  version = 1,
  dialogueIds = DIALOGUE_IDS,
  sentenceCount = 6,
  editSentence,
}: CatalogueOptions = {}): Catalogue {
  const buildDialogue = (id: string, level: Level) => ({
    id,
    level,
    topic: 'Travel',
    title: `Dialogue ${id}`,
    sentenceCount,
    catalogueVersion: version,
  });
  const dialogues = [
    ...dialogueIds.map((id) => buildDialogue(id, 'B1')),
    buildDialogue('a-1', 'A1'),
    buildDialogue('a-2', 'A1'),
  ];
  const sentences = dialogues
    .flatMap(({ id }) => range(sentenceCount).map((index) => buildSentence(id, index)))
    .map((sentence) => ({ ...sentence, ...editSentence?.(sentence) }));
  return { version, dialogues, sentences, expressionNotes: [] };
}

/** Builds version 2 of the default catalogue. */
export function buildUpdateWithout(removedId: string): Catalogue {
  return buildCatalogue({ version: 2, dialogueIds: DIALOGUE_IDS.filter((id) => id !== removedId) });
}
