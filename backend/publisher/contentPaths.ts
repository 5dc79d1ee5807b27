import path from 'node:path';

import type { SpeechConfigFiles } from './audio/speechConfig';

export interface ContentPaths extends SpeechConfigFiles {
  sourceDirectory: string;
}

// Relative to the working directory, which keeps the paths in validation errors short.
const CONTENT_DIRECTORY = path.relative(process.cwd(), path.join(__dirname, '../../content'));

export const DEFAULT_CONTENT_PATHS: ContentPaths = {
  sourceDirectory: path.join(CONTENT_DIRECTORY, 'dialogues'),
  voicesFile: path.join(CONTENT_DIRECTORY, 'voices.yaml'),
  respellingsFile: path.join(CONTENT_DIRECTORY, 'respellings.yaml'),
};
