import { stat } from 'node:fs/promises';

import { ignoreMissingFile } from '../errors';

export async function assertDirectory(parameterName: string, directory: string): Promise<void> {
  const stats = await stat(directory).catch(ignoreMissingFile);
  if (!stats?.isDirectory()) {
    throw new Error(`${parameterName} must be an existing directory, received "${directory}"`);
  }
}
