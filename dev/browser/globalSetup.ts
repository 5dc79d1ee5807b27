import { rm } from 'node:fs/promises';

import { exportPreview } from './preview';

/** Exports the preview once for all Playwright workers, and returns the teardown. */
export default async function setUpPreview(): Promise<() => Promise<void>> {
  const exportDirectory = await exportPreview();
  process.env.PREVIEW_EXPORT_DIRECTORY = exportDirectory;
  return () => rm(exportDirectory, { recursive: true });
}
