import { execFileSync } from 'node:child_process';

import { PROJECT_DIRECTORY } from './runExpo';

interface ReactNativeConfig {
  reactNativePath: string;
  dependencies: Record<string, { root: string }>;
}

function runAutolinking<Result>(command: string, platform: string): Result {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse(
    execFileSync(process.execPath, args, { cwd: PROJECT_DIRECTORY, encoding: 'utf8' }),
  );
}

/** Returns the directory of each package whose native code is linked into the app. */
export function findAutolinkedPackages(platform: string): string[] {
  const expoModules = runAutolinking<Record<string, { path: string }>>('search', platform);
  const config = runAutolinking<ReactNativeConfig>('react-native-config', platform);
  return [
    config.reactNativePath,
    ...Object.values(config.dependencies).map((dependency) => dependency.root),
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
  ];
}
