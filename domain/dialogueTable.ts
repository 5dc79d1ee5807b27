import type { Level } from '@/types/catalogue';
import type { DialogueSummary } from '@/types/content';

type Field = keyof DialogueSummary;

/** Dialogue summaries as one array a field, which parses in under half the time of one object each. */
export type DialogueTable = { [Name in Field]: DialogueSummary[Name][] };

function buildTable(
  getColumn: <Name extends Field>(name: Name) => DialogueSummary[Name][],
): DialogueTable {
  return {
    id: getColumn('id'),
    level: getColumn('level'),
    topic: getColumn('topic'),
    title: getColumn('title'),
    sentenceCount: getColumn('sentenceCount'),
    previewText: getColumn('previewText'),
    shardIndex: getColumn('shardIndex'),
    lineIndex: getColumn('lineIndex'),
  };
}

export function createDialogueTable(summaries: DialogueSummary[]): DialogueTable {
  return buildTable((name) => summaries.map((summary) => summary[name]));
}

/** Throws when a table lacks a column or a value, as a corrupt stored one may. */
export function concatTables(tables: DialogueTable[]): DialogueTable {
  return buildTable(<Name extends Field>(name: Name) => {
    if (tables.some((table) => table[name].length !== table.id.length)) {
      throw new Error(`column ${name} must have the length of column id`);
    }
    const column: DialogueSummary[Name][] = [];
    return column.concat(...tables.map((table) => table[name]));
  });
}

export function getSummary(table: DialogueTable, rowIndex: number): DialogueSummary {
  return {
    id: table.id[rowIndex]!,
    level: table.level[rowIndex]!,
    topic: table.topic[rowIndex]!,
    title: table.title[rowIndex]!,
    sentenceCount: table.sentenceCount[rowIndex]!,
    previewText: table.previewText[rowIndex]!,
    shardIndex: table.shardIndex[rowIndex]!,
    lineIndex: table.lineIndex[rowIndex]!,
  };
}

/** A linear search. For many ids, use `selectDialoguesById`. */
export function findSummary(table: DialogueTable, dialogueId: string): DialogueSummary | undefined {
  const rowIndex = table.id.indexOf(dialogueId);
  return rowIndex < 0 ? undefined : getSummary(table, rowIndex);
}

export function listLevelIds(table: DialogueTable, level: Level): string[] {
  return table.id.filter((_id, rowIndex) => table.level[rowIndex] === level);
}
