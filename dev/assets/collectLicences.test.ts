import { createTemporaryDirectory, writeTestFile } from '@/tests/backend/temporaryDirectory';

import { collectLicences } from './collectLicences';

function createExport(sourcePaths) {
  return { ios: { sourcePaths }, android: { sourcePaths }, assetPaths: [] };
}

test('lists each bundled package once, in alphabetical order with the artwork', () => {
  const licences = collectLicences(
    createExport([
      'app/App.tsx',
      'node_modules/lodash/sum.js',
      'node_modules/@reduxjs/toolkit/dist/index.js',
    ]),
  );

  expect(licences.map((licence) => licence.packageName)).toEqual([
    '@reduxjs/toolkit',
    'Fluent Emoji',
    'Ionicons',
    'lodash',
  ]);
});

test('rejects a package that has no licence text', () => {
  const manifestPath = writeTestFile(
    createTemporaryDirectory(),
    'node_modules/outer/node_modules/inner/package.json',
    '{ "name": "inner" }',
  );

  expect(() => collectLicences(createExport([manifestPath]))).toThrow(
    'Package "inner" has no licence file',
  );
});
