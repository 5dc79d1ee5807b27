import { z } from 'zod';

import { dialogueSchema, manifestSchema, type Dialogue } from '@/types/catalogue';
import { dialogueContentSchema, type DialogueContent } from '@/types/content';

type RawRecord = Record<string, unknown>;

const rawRecordsSchema = z.custom<RawRecord[]>(Array.isArray, 'expected an array');

/** Checks only the outer shape; `validateDialogues` checks the records incrementally. */
export const rawCatalogueSchema = manifestSchema.extend({
  dialogues: rawRecordsSchema.refine((records) => records.length > 0, 'expected a dialogue'),
  sentences: rawRecordsSchema,
  expressionNotes: rawRecordsSchema,
});

export type RawCatalogue = z.infer<typeof rawCatalogueSchema>;

export interface ValidatedDialogue {
  dialogue: Dialogue;
  content: DialogueContent;
}

// A Map, unlike lodash's groupBy, is safe for any id: `constructor` is a key of every object.
function groupRecords(records: RawRecord[], fieldName: string): Map<unknown, RawRecord[]> {
  const groups = new Map<unknown, RawRecord[]>();
  for (const record of records) {
    const group = groups.get(record[fieldName]);
    if (group) group.push(record);
    else groups.set(record[fieldName], [record]);
  }
  return groups;
}

function addUniqueId(ids: Set<string>, id: string): void {
  if (ids.has(id)) throw new Error(`id must be unique, received ${id} twice`);
  ids.add(id);
}

/** Yields one dialogue at a time, so the caller can return to the event loop between shards. */
export function* validateDialogues(catalogue: RawCatalogue): Generator<ValidatedDialogue> {
  const sentencesByDialogueId = groupRecords(catalogue.sentences, 'dialogueId');
  const notesBySentenceId = groupRecords(catalogue.expressionNotes, 'sentenceId');
  const dialogueIds = new Set<string>();
  const sentenceIds = new Set<string>();

  for (const rawDialogue of catalogue.dialogues) {
    const dialogue = dialogueSchema.parse(rawDialogue);
    addUniqueId(dialogueIds, dialogue.id);

    const sentences = sentencesByDialogueId.get(dialogue.id) ?? [];
    if (sentences.length !== dialogue.sentenceCount) {
      throw new Error(
        `${dialogue.id} has sentenceCount ${dialogue.sentenceCount}, received ${sentences.length} sentences`,
      );
    }
    const notes = sentences.flatMap((sentence) => notesBySentenceId.get(sentence.id) ?? []);
    const content = dialogueContentSchema.parse({ sentences, notes });
    content.sentences.sort((first, second) => first.index - second.index);
    content.sentences.forEach((sentence, expectedIndex) => {
      addUniqueId(sentenceIds, sentence.id);
      if (sentence.index !== expectedIndex) {
        throw new Error(
          `${sentence.id} must have index ${expectedIndex}, received ${sentence.index}`,
        );
      }
    });
    yield { dialogue, content };
  }
}
