import { cpSync, readdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { findAutolinkedPackages } from '@/dev/assets/findAutolinkedPackages';
import { PROJECT_DIRECTORY, runExpo } from '@/dev/assets/runExpo';
import { createTemporaryDirectory } from '@/tests/backend/temporaryDirectory';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'app.json',
  'assets/images',
  'locales/native',
  'package.json',
  'plugins',
];

/** Runs `expo prebuild` in a temporary copy and returns the native project's directory. */
export async function generateNativeProject(platform) {
  const directory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  await runExpo(['prebuild', directory, '--no-install', '--platform', platform]);
  return path.join(directory, platform);
}

/** Returns the files, in React Native and each autolinked package, whose path ends in `suffix`. */
export function findLibraryFiles(platform, suffix) {
  return findAutolinkedPackages(platform).flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((filePath) => filePath.endsWith(path.normalize(suffix)))
      .map((filePath) => path.join(directory, filePath)),
  );
}
