import range from 'lodash/range';

import { readFixtureCatalogue, readFixtureMedia } from '@/dev/fixture/readFixture';

import { isCompleteMp3 } from './mp3';

const audioKeys = readFixtureCatalogue().sentences.map((sentence) => sentence.audioKey);
const BARE_STREAM = Buffer.concat([Buffer.from([0xff, 0xfb]), Buffer.alloc(400)]);

test('accepts every clip of the fixture', () => {
  expect(audioKeys.filter((audioKey) => !isCompleteMp3(readFixtureMedia(audioKey)))).toEqual([]);
});

test('rejects a published clip truncated at any length', () => {
  const clip = readFixtureMedia(audioKeys[0]!);

  expect(range(clip.length).filter((length) => isCompleteMp3(clip.subarray(0, length)))).toEqual(
    [],
  );
});

test('accepts a stream that declares no size', () => {
  expect(isCompleteMp3(BARE_STREAM)).toBe(true);
});

test('skips an ID3 tag', () => {
  const tag = Buffer.concat([
    Buffer.from('ID3'),
    Buffer.from([4, 0, 0, 0, 0, 1, 2]),
    Buffer.alloc(130),
  ]);

  expect(isCompleteMp3(Buffer.concat([tag, BARE_STREAM]))).toBe(true);
});

test('rejects an HTML page', () => {
  expect(isCompleteMp3(Buffer.from('<!doctype html><h1>Sign in</h1>'.repeat(10)))).toBe(false);
});
