import { LEVELS } from '@/types/catalogue';

import { hasChanges } from './diffCatalogues';
import type { LibraryDialogue } from './loadLibrary';
import type { PublishResult } from './publishLibrary';

const MAX_LISTED_ID_COUNT = 8;

function formatIds(ids: string[]): string {
  if (ids.length === 0) return '0';
  const ellipsis = ids.length > MAX_LISTED_ID_COUNT ? ', …' : '';
  return `${ids.length} (${ids.slice(0, MAX_LISTED_ID_COUNT).join(', ')}${ellipsis})`;
}

export function formatLibraryCounts(library: LibraryDialogue[]): string {
  const sentences = library.flatMap((dialogue) => dialogue.sentences);
  const notes = sentences.flatMap((sentence) => sentence.notes);
  const levelCounts = LEVELS.map(
    (level) => `${level} ${library.filter((dialogue) => dialogue.level === level).length}`,
  );
  return (
    `Dialogues: ${library.length} (${levelCounts.join(', ')}). ` +
    `Sentences: ${sentences.length}. Notes: ${notes.length}.`
  );
}

export function formatPublishResult(result: PublishResult, elapsedSeconds: number): string {
  const outcome = hasChanges(result)
    ? `Published version ${result.version}`
    : `No changes; the version stays ${result.version}`;
  return [
    `${outcome} (${elapsedSeconds.toFixed(1)} s).`,
    `  Dialogues added:   ${formatIds(result.addedIds)}`,
    `  Dialogues changed: ${formatIds(result.changedIds)}`,
    `  Dialogues removed: ${formatIds(result.removedIds)}`,
    `  Clips: ${result.createdClipCount} created, ${result.reusedClipCount} reused, ` +
      `${result.prunedClipCount} pruned`,
  ].join('\n');
}
