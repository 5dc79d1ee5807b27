import { SingleBar } from 'cli-progress';

import { formatPublishResult } from './formatReport';
import type { LibraryDialogue } from './loadLibrary';
import { publishLibrary, type PublishOptions } from './publishLibrary';

/** Publishes with a progress bar on standard error, then prints the summary. */
export async function publishWithProgress(
  library: LibraryDialogue[],
  options: PublishOptions,
): Promise<void> {
  const progressBar = new SingleBar({
    format: 'Clips [{bar}] {value}/{total}, {eta_formatted} remaining',
    etaBuffer: 200,
    noTTYOutput: true,
    notTTYSchedule: 10_000,
  });

  const result = await publishLibrary(library, {
    ...options,
    onProgress: (createdCount, missingCount) => {
      if (createdCount === 0) progressBar.start(missingCount, 0);
      else progressBar.update(createdCount);
    },
  }).finally(() => progressBar.stop());
  console.log(formatPublishResult(result, process.uptime()));
}
