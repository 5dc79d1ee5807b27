import { z } from 'zod';

import { exceedsUtf8Size } from '@/domain/textSize';
import type { KeyValueStorage } from '@/services/storage';

const FORMAT_VERSION = 1;
/** Android writes a larger value but cannot read it back. */
const MAX_RECORD_BYTES = 1_900_000;

export type RecordName =
  'installation' | 'settings' | 'dailyPlan' | 'progress' | 'stars' | 'downloads';

/** `damaged`: some content was invalid and skipped. `unreadable`: the stored content is unknown. */
export type RecordHealth = 'intact' | 'damaged' | 'unreadable';

export interface StoredRecord<Row> {
  rows: Row[];
  health: RecordHealth;
}

const versionSchema = z.object({ version: z.int() });
const envelopeSchema = z.object({ rows: z.custom<unknown[]>(Array.isArray) });

function createRecordKey(name: RecordName): string {
  return `records:${name}`;
}

function parseRecord<Row>(text: string, rowSchema: z.ZodType<Row, Row>): StoredRecord<Row> {
  try {
    const envelope: unknown = JSON.parse(text);
    if (versionSchema.parse(envelope).version > FORMAT_VERSION) {
      return { rows: [], health: 'unreadable' };
    }
    const rawRows = envelopeSchema.parse(envelope).rows;
    const rows = rawRows.filter((rawRow) => z.validate(rowSchema, rawRow));
    return { rows, health: rows.length === rawRows.length ? 'intact' : 'damaged' };
  } catch {
    return { rows: [], health: 'damaged' };
  }
}

export async function readRecord<Row>(
  storage: KeyValueStorage,
  name: RecordName,
  rowSchema: z.ZodType<Row, Row>,
): Promise<StoredRecord<Row>> {
  try {
    const text = await storage.getItem(createRecordKey(name));
    return text === null ? { rows: [], health: 'intact' } : parseRecord(text, rowSchema);
  } catch {
    return { rows: [], health: 'unreadable' };
  }
}

export async function writeRecord(
  storage: KeyValueStorage,
  name: RecordName,
  rows: unknown[],
): Promise<void> {
  const text = JSON.stringify({ version: FORMAT_VERSION, rows });
  if (exceedsUtf8Size(text, MAX_RECORD_BYTES)) {
    throw new RangeError(`record ${name} must be at most ${MAX_RECORD_BYTES} bytes`);
  }
  await storage.setItem(createRecordKey(name), text);
}

/** Copies a record's raw value to a key that is never overwritten. */
export async function backUpRecord(storage: KeyValueStorage, name: RecordName): Promise<void> {
  const text = await storage.getItem(createRecordKey(name));
  if (text !== null) await storage.setItem(`damaged:${name}:${Date.now()}`, text);
}
