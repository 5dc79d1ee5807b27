import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { NativeExport } from './exportNativeBundles';
import { PROJECT_DIRECTORY } from './runExpo';
import { unwrapText } from './unwrapText';

interface Licence {
  packageName: string;
  licenceId: string;
  text: string;
}

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;
const META_LICENCE_PATH = 'node_modules/react-native/LICENSE';

function readProjectFile(...segments: string[]): string {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, ...segments), 'utf8');
}

function createMitText(copyrightNotice: string): string {
  return readProjectFile(META_LICENCE_PATH).replace(/^Copyright .*$/m, copyrightNotice);
}

/** For packages without a licence file in their root, by package name or scope. */
const FALLBACK_TEXTS: Record<string, string> = {
  '@lobehub/fluent-emoji-3d': createMitText('Copyright (c) 2023 LobeHub'),
  '@react-native': readProjectFile(META_LICENCE_PATH),
  'metro-runtime': readProjectFile(META_LICENCE_PATH),
  pretendard: readProjectFile('node_modules/pretendard/dist/LICENSE.txt'),
  seedrandom: createMitText('Copyright 2019 David Bau.'),
};

/** Artwork that a package redistributes without its author's notice. */
const ARTWORK_LICENCES: Licence[] = [
  {
    packageName: 'Fluent Emoji',
    licenceId: 'MIT',
    text: createMitText('Copyright (c) Microsoft Corporation.'),
  },
  {
    packageName: 'Ionicons',
    licenceId: 'MIT',
    text: createMitText('Copyright (c) 2015-present Ionic (http://ionic.io/)'),
  },
];

function readLicence(directory: string): Licence {
  const { name, license } = JSON.parse(readProjectFile(directory, 'package.json'));
  const fileNames = readdirSync(path.resolve(PROJECT_DIRECTORY, directory));
  const licenceFileName = fileNames.find((fileName) => /^licen[cs]e/i.test(fileName));
  const text = licenceFileName
    ? readProjectFile(directory, licenceFileName)
    : (FALLBACK_TEXTS[name] ?? FALLBACK_TEXTS[name.split('/')[0]]);
  if (!text) throw new Error(`Package "${name}" has no licence file; add it to FALLBACK_TEXTS`);

  return { packageName: name, licenceId: license, text };
}

/** Returns the licence of each package that has code or an asset in either bundle. */
export function collectLicences({ ios, android, assetPaths }: NativeExport): Licence[] {
  const packageDirectories = [...ios.sourcePaths, ...android.sourcePaths, ...assetPaths].flatMap(
    (filePath) => filePath.match(PACKAGE_DIRECTORY_PATTERN) ?? [],
  );
  const licences = [...uniq(packageDirectories).map(readLicence), ...ARTWORK_LICENCES].map(
    (licence) => ({ ...licence, text: unwrapText(licence.text) }),
  );
  return sortBy(uniqBy(licences, 'packageName'), (licence) => licence.packageName.toLowerCase());
}
