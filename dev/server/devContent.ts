import { getErrorMessage } from '@/backend/errors';
import { renderAudio } from '@/backend/publisher/audio/renderAudio';
import { loadSpeechConfig, type SpeechConfig } from '@/backend/publisher/audio/speechConfig';
import { buildCatalogue } from '@/backend/publisher/buildCatalogue';
import type { ContentPaths } from '@/backend/publisher/contentPaths';
import {
  type LibraryDialogue,
  type LibrarySentence,
  loadLibrary,
} from '@/backend/publisher/loadLibrary';
import { findSourceFiles } from '@/backend/publisher/source/loadDialogues';
import type { Catalogue } from '@/types/catalogue';

import { readFixtureCatalogue } from '../fixture/readFixture';

// A least-squares fit to the fixture's measured durations.
const BASE_DURATION_MS = 530;
const DURATION_MS_PER_CHARACTER = 64;

export interface DevContent {
  catalogue: Catalogue;
  /** Absent when the catalogue is the fixture's, whose clips need no synthesis. */
  library?: LibraryDialogue[];
}

function estimateDurationMs({ english }: LibrarySentence): number {
  return BASE_DURATION_MS + english.length * DURATION_MS_PER_CHARACTER;
}

/** Renders a word with every voice, which also detects Festival installed without its voice. */
async function findSynthesisFailure({ voices }: SpeechConfig): Promise<string | undefined> {
  const results = await Promise.allSettled(
    Object.values(voices).map((voice) => renderAudio({ kind: 'synthesis', voice, text: 'Hello.' })),
  );
  const failure = results.find((result) => result.status === 'rejected');
  return failure && getErrorMessage(failure.reason).split('\n')[0];
}

/** Loads the whole library, or the fixture if this computer cannot synthesize the library. */
export async function loadDevContent(
  contentPaths: ContentPaths,
  logWarning: (message: string) => void,
): Promise<DevContent> {
  const speechConfig = await loadSpeechConfig(contentPaths);
  const [synthesisFailure, library] = await Promise.all([
    findSynthesisFailure(speechConfig),
    loadLibrary(await findSourceFiles(contentPaths.sourceDirectory), speechConfig),
  ]);

  if (synthesisFailure) {
    logWarning(
      `Serving only the fixture, because ${synthesisFailure}. ` +
        'For the whole library, install ffmpeg, flite, festival and festvox-us-slt-hts.',
    );
    return { catalogue: readFixtureCatalogue() };
  }
  return { catalogue: buildCatalogue(library, 0, estimateDurationMs), library };
}
