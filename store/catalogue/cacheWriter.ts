import truncate from 'lodash/truncate';

import { validateDialogues, type RawCatalogue } from '@/domain/catalogueValidation';
import { createDialogueTable } from '@/domain/dialogueTable';
import { exceedsUtf8Size } from '@/domain/textSize';
import type { KeyValueStorage } from '@/services/storage';
import type { DialogueSummary } from '@/types/content';
import type { CatalogueMeta } from '@/types/records';

import {
  CACHE_KEY_PREFIX,
  createIndexKey,
  createShardKey,
  createVersionPrefix,
  META_KEY,
  type CacheVersion,
} from './cacheKeys';
import type { CatalogueIndex } from './cacheReader';

const MAX_VALUE_BYTES = 512 * 1024;
const TARGET_VALUE_LENGTH = 64_000;
/** Bounds the text that the index repeats, so two versions at the size limit fit Android's cap. */
const MAX_PREVIEW_LENGTH = 120;

export class CacheWriteError extends Error {}

async function writeValue(storage: KeyValueStorage, key: string, value: string): Promise<void> {
  if (exceedsUtf8Size(value, MAX_VALUE_BYTES)) {
    throw new RangeError(`${key} must be at most ${MAX_VALUE_BYTES} bytes`);
  }
  try {
    await storage.setItem(key, value);
  } catch (cause) {
    throw new CacheWriteError(`failed to write ${key}`, { cause });
  }
}

/** Serializes `items` lazily, in batches of about `TARGET_VALUE_LENGTH` characters. */
function* serializeInBatches<Item>(
  items: Iterable<Item>,
  selectValue: (item: Item) => unknown,
): Generator<{ items: Item[]; lines: string[] }> {
  let batch = { items: [] as Item[], lines: [] as string[], length: 0 };
  for (const item of items) {
    const line = JSON.stringify(selectValue(item));
    if (batch.length > 0 && batch.length + line.length > TARGET_VALUE_LENGTH) {
      yield batch;
      batch = { items: [], lines: [], length: 0 };
    }
    batch.items.push(item);
    batch.lines.push(line);
    batch.length += line.length;
  }
  yield batch;
}

/** A shard has one JSON line a dialogue, so reading a dialogue parses only its own line. */
async function writeShards(
  storage: KeyValueStorage,
  catalogue: RawCatalogue,
  cacheVersion: CacheVersion,
  onProgress: (fraction: number) => void,
): Promise<DialogueSummary[]> {
  const summaries: DialogueSummary[] = [];
  let shardIndex = 0;
  for (const { items, lines } of serializeInBatches(
    validateDialogues(catalogue),
    (item) => item.content,
  )) {
    await writeValue(storage, createShardKey(cacheVersion, shardIndex), lines.join('\n'));
    items.forEach(
      ({ dialogue: { id, level, topic, title, sentenceCount }, content }, lineIndex) => {
        const previewText = truncate(content.sentences[0]!.english, {
          length: MAX_PREVIEW_LENGTH,
          omission: '…',
        });
        summaries.push({
          id,
          level,
          topic,
          title,
          sentenceCount,
          previewText,
          shardIndex,
          lineIndex,
        });
      },
    );
    shardIndex += 1;
    onProgress(summaries.length / catalogue.dialogues.length);
  }
  return summaries;
}

/** Validates and writes `catalogue`. Until the final write, the previous version stays current. */
export async function writeCatalogue(
  storage: KeyValueStorage,
  catalogue: RawCatalogue,
  revision: number,
  onProgress: (fraction: number) => void,
): Promise<CatalogueIndex> {
  const meta: CatalogueMeta = {
    version: catalogue.version,
    revision,
    fetchedAt: new Date().toISOString(),
    indexLengths: [],
  };
  const dialogues = await writeShards(storage, catalogue, meta, onProgress);
  for (const { items } of serializeInBatches(dialogues, (dialogue) => dialogue)) {
    const indexPart = JSON.stringify(createDialogueTable(items));
    await writeValue(storage, createIndexKey(meta, meta.indexLengths.length), indexPart);
    meta.indexLengths.push(indexPart.length);
  }
  await writeValue(storage, META_KEY, JSON.stringify(meta));
  return { meta, table: createDialogueTable(dialogues) };
}

/** Deletes the keys of replaced versions and of interrupted updates. */
export async function deleteUnreferencedKeys(
  storage: KeyValueStorage,
  meta: CatalogueMeta | null,
): Promise<void> {
  const isReferenced = (key: string): boolean =>
    !!meta && key.startsWith(createVersionPrefix(meta));
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(CACHE_KEY_PREFIX) && !isReferenced(key),
  );
  if (keys.length > 0) await storage.multiRemove(keys);
}
