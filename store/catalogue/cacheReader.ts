import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';

import { concatTables, type DialogueTable } from '@/domain/dialogueTable';
import type { KeyValueStorage } from '@/services/storage';
import { dialogueContentSchema, type DialogueContent, type DialogueSummary } from '@/types/content';
import { catalogueMetaSchema, type CatalogueMeta } from '@/types/records';

import { createIndexKey, createShardKey, META_KEY } from './cacheKeys';

const SHARD_BATCH_SIZE = 16;

export interface CatalogueIndex {
  meta: CatalogueMeta;
  table: DialogueTable;
}

/** The index was validated before it was written; doing so again would dominate the launch time. */
function parseIndexPart(text: string | null, expectedLength: number): DialogueTable {
  if (text?.length !== expectedLength) {
    throw new Error(`index part must have length ${expectedLength}, received ${text?.length}`);
  }
  return JSON.parse(text) as DialogueTable;
}

/** Returns null when the value is absent or corrupt. Rejects when the read itself fails. */
export async function readCatalogueMeta(storage: KeyValueStorage): Promise<CatalogueMeta | null> {
  const text = await storage.getItem(META_KEY);
  try {
    return text === null ? null : catalogueMetaSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Returns null when no cache exists or any part of its index is unreadable. */
export async function readCatalogueIndex(storage: KeyValueStorage): Promise<CatalogueIndex | null> {
  try {
    const meta = await readCatalogueMeta(storage);
    if (!meta) return null;
    const parts = await Promise.all(
      meta.indexLengths.map(async (expectedLength, partIndex) =>
        parseIndexPart(await storage.getItem(createIndexKey(meta, partIndex)), expectedLength),
      ),
    );
    return { meta, table: concatTables(parts) };
  } catch {
    return null;
  }
}

function parseContent(line: string | undefined, dialogue: DialogueSummary): DialogueContent {
  const content = dialogueContentSchema.parse(JSON.parse(line ?? ''));
  const dialogueId = content.sentences[0]?.dialogueId;
  if (dialogueId !== dialogue.id) {
    throw new Error(`shard line must hold ${dialogue.id}, received ${dialogueId}`);
  }
  return content;
}

/** Returns contents by dialogue id. A dialogue whose shard is damaged is absent from the result. */
export async function readDialogueContents(
  storage: KeyValueStorage,
  meta: CatalogueMeta,
  dialogues: DialogueSummary[],
): Promise<Map<string, DialogueContent>> {
  const contents = new Map<string, DialogueContent>();

  async function readShard(shardIndex: number, shardDialogues: DialogueSummary[]): Promise<void> {
    const lines = (await storage.getItem(createShardKey(meta, shardIndex)))?.split('\n');
    for (const dialogue of shardDialogues) {
      contents.set(dialogue.id, parseContent(lines?.[dialogue.lineIndex], dialogue));
    }
  }

  for (const batch of chunk(Object.entries(groupBy(dialogues, 'shardIndex')), SHARD_BATCH_SIZE)) {
    await Promise.allSettled(
      batch.map(([shardIndex, group]) => readShard(Number(shardIndex), group)),
    );
  }
  return contents;
}
