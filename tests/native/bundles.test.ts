import difference from 'lodash/difference';

import licences from '@/assets/licences.json';
import { collectLicences } from '@/dev/assets/collectLicences';
import { CAN_COMPILE_BYTECODE, exportNativeBundles } from '@/dev/assets/exportNativeBundles';

const EXPORT_TIMEOUT_MS = 15 * 60_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const bytecodeTest = CAN_COMPILE_BYTECODE ? test : test.skip;

let nativeExport;

beforeAll(async () => {
  nativeExport = await exportNativeBundles();
}, EXPORT_TIMEOUT_MS);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function findSources(pattern) {
    return nativeExport[platform].sourcePaths.filter((sourcePath) => pattern.test(sourcePath));
  }

  bytecodeTest('is Hermes bytecode', () => {
    expect(nativeExport[platform].code.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('contains the production entry point', () => {
    expect(findSources(/^index\./)).toEqual(['index.ts']);
  });

  test('contains nothing from dev/, backend/ or tests/', () => {
    expect(findSources(/^(dev|backend|tests)\//)).toEqual([]);
  });

  test('contains no package of the server or the browser preview', () => {
    expect(findSources(/node_modules\/(fastify|yaml|idb-keyval|react-native-web)\//)).toEqual([]);
  });
});

test('no asset comes from dev/, backend/ or tests/', () => {
  expect(nativeExport.assetPaths).not.toContainEqual(
    expect.stringMatching(/^(dev|backend|tests)\//),
  );
});

test('the only bundled icon font is Ionicons', () => {
  expect(nativeExport.assetPaths.filter((assetPath) => assetPath.endsWith('.ttf'))).toEqual([
    expect.stringContaining('/Ionicons.ttf'),
  ]);
});

test('the output of `npm run licences:build` lists every bundled package', () => {
  const getName = (licence) => licence.packageName;

  expect(difference(collectLicences(nativeExport).map(getName), licences.map(getName))).toEqual([]);
});
