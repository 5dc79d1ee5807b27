import type { Catalogue } from '@/types/catalogue';

import { replaceCatalogueVersion } from './buildCatalogue';

/** Dialogue ids. A dialogue is changed when it, a sentence, a note or a clip of it differs. */
export interface CatalogueDiff {
  addedIds: string[];
  changedIds: string[];
  removedIds: string[];
}

/** Maps each dialogue id to the serialized records of that dialogue, without the version. */
function serializeDialogues(catalogue: Catalogue): Map<string, string> {
  const { dialogues, sentences, expressionNotes } = replaceCatalogueVersion(catalogue, 0);
  const records = new Map<string, object[]>(dialogues.map((dialogue) => [dialogue.id, [dialogue]]));
  const dialogueIds = new Map(sentences.map(({ id, dialogueId }) => [id, dialogueId]));

  for (const sentence of sentences) records.get(sentence.dialogueId)?.push(sentence);
  for (const note of expressionNotes) records.get(dialogueIds.get(note.sentenceId)!)?.push(note);
  return new Map([...records].map(([id, values]) => [id, JSON.stringify(values)]));
}

export function diffCatalogues(previous: Catalogue | undefined, next: Catalogue): CatalogueDiff {
  const previousRecords = previous ? serializeDialogues(previous) : new Map<string, string>();
  const nextRecords = serializeDialogues(next);
  const nextIds = [...nextRecords.keys()];

  return {
    addedIds: nextIds.filter((id) => !previousRecords.has(id)),
    changedIds: nextIds.filter(
      (id) => previousRecords.has(id) && previousRecords.get(id) !== nextRecords.get(id),
    ),
    removedIds: [...previousRecords.keys()].filter((id) => !nextRecords.has(id)),
  };
}

export function hasChanges({ addedIds, changedIds, removedIds }: CatalogueDiff): boolean {
  return addedIds.length + changedIds.length + removedIds.length > 0;
}
