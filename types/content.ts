import { z } from 'zod';

import { expressionNoteSchema, sentenceSchema, type Dialogue } from './catalogue';

// Schemas that validate thousands of records are compiled: Hermes has no JIT compiler.
export const dialogueContentSchema = z.compile(
  z.object({
    sentences: z.array(sentenceSchema),
    notes: z.array(expressionNoteSchema),
  }),
);

/** One dialogue's sentences, in order, and their notes. */
export type DialogueContent = z.infer<typeof dialogueContentSchema>;

/** An entry of the cached index. `shardIndex` and `lineIndex` locate its `DialogueContent`. */
export interface DialogueSummary extends Omit<Dialogue, 'catalogueVersion'> {
  previewText: string;
  shardIndex: number;
  lineIndex: number;
}
