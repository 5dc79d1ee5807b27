import { createTemporaryDirectory, writeTestFile } from '@/tests/backend/temporaryDirectory';

import { loadDialogues } from './loadDialogues';

const SOURCE = `- id: d-1
  level: B1
  topic: Work
  title: Monday
  voices: { 미나: female }
  sentences:
    - id: s-1
      speaker: 미나
      english: I'm running late.
      korean: 좀 늦어요.
    - id: s-2
      speaker: 미나
      english: Sorry.
      korean: 미안해요.
`;

const directory = createTemporaryDirectory();

function loadSource(data: string | Buffer) {
  return loadDialogues([writeTestFile(directory, 'a.yaml', data)], ['female']);
}

test.each([
  ['a byte order mark', `\uFEFF${SOURCE}`],
  ['CRLF line endings', SOURCE.replaceAll('\n', '\r\n')],
  ['CR line endings', SOURCE.replaceAll('\n', '\r')],
  ['a lowercase level', SOURCE.replace('B1', 'b1')],
  ['trailing spaces', SOURCE.replaceAll('\n', '  \n')],
  ['spaces inside quotes', SOURCE.replace('Sorry.', '" Sorry. "')],
  ['repeated and non-breaking spaces', SOURCE.replace('running late', 'running \u00A0late')],
  ['a non-breaking space after a key', SOURCE.replace('topic: ', 'topic:\u00A0')],
  ['a zero-width space', SOURCE.replace('s-1', 's-1\u200B')],
  ['decomposed Hangul', SOURCE.normalize('NFD')],
  ['a typographic apostrophe', SOURCE.replace("'", '’')],
])('reads a file with %s like a clean one', async (_description, variant) => {
  expect(await loadSource(variant)).toEqual(await loadSource(SOURCE));
});

test.each(['No', '7:30', '1.50', 'null', 'True', '007'])(
  'keeps unquoted %s as text',
  async (text) => {
    const [dialogue] = await loadSource(SOURCE.replace('Sorry.', text));

    expect(dialogue?.sentences[1]?.english).toBe(text);
  },
);

test('ignores a comment after a value', async () => {
  const [dialogue] = await loadSource(SOURCE.replace('Monday', 'Monday # draft'));

  expect(dialogue?.title).toBe('Monday');
});

test('reports text that an unquoted number sign would truncate', async () => {
  await expect(loadSource(SOURCE.replace('Sorry.', 'Take bus #7.'))).rejects.toThrow(
    'a.yaml:13: text that contains " #" must be quoted, received "english: Take bus #7."',
  );
});

test('reports a syntax error with its line', async () => {
  await expect(loadSource(SOURCE.replace('Sorry.', 'Note: sorry.'))).rejects.toThrow(
    /a\.yaml:13: invalid YAML .* received "english: Note: sorry\."/,
  );
});

test('reports tab indentation once', async () => {
  await expect(loadSource(SOURCE.replaceAll('  ', '\t'))).rejects.toThrow(
    'a.yaml:2: indentation must not use tabs, received "level: B1"\n1 validation error',
  );
});

test('reports a file that is not UTF-8', async () => {
  const cp949Hangul = Buffer.from([0xbe, 0xc8, 0xb3, 0xe7]);

  await expect(loadSource(cp949Hangul)).rejects.toThrow('a.yaml:1: file encoding must be UTF-8');
});

test('reports a file over the size limit', async () => {
  await expect(loadSource('#'.repeat(2_097_153))).rejects.toThrow(
    'file size must be at most 2097152 bytes, received 2097153',
  );
});

test('reports an empty file instead of removing its dialogues', async () => {
  await expect(loadSource('')).rejects.toThrow('the document must be a list, received nothing');
});

test('reports a document that is not a list', async () => {
  await expect(loadSource('id: d-1')).rejects.toThrow(
    'the document must be a list, received a mapping',
  );
});
