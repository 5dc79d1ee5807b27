import { set } from 'lodash';

import { createDialogue, createSentence, createWorkspace } from '@/tests/backend/contentWorkspace';
import { createTemporaryDirectory } from '@/tests/backend/temporaryDirectory';

import { findSourceFiles } from './loadDialogues';

const NOTE = { phrase: 'Hello', meaning: '안녕', explanation: '인사말이에요.' };

function createSentences(count: number) {
  return Array.from({ length: count }, (_, index) => createSentence(`s-${index}`, 'Hello.'));
}

test('reports every error of every file with its line, field and value', async () => {
  const workspace = createWorkspace([]);
  const firstPath = workspace.writeFile(
    'source/a.yaml',
    `- id: d-1
  level: C1
  topic: Work
  title: Monday
  voices: { Mina: robot }
  sentences:
    - id: s-1
      speaker: Tom
      english: Hello.
      notes:
        - { phrase: Goodbye, meaning: 안녕, explanation: 인사 }
`,
  );
  const secondPath = workspace.writeFile('source/b.yml', JSON.stringify([createDialogue('d-1')]));

  await expect(workspace.loadContent()).rejects.toThrow(
    [
      `${firstPath}:2: level must be one of A1, A2, B1, B2, received "C1"`,
      `${firstPath}:5: voices.Mina must be one of female, received "robot"`,
      `${firstPath}:7: sentences[0].korean is required, received nothing`,
      `${firstPath}:7: sentences must have 2 to 60 items, received a list of 1`,
      `${firstPath}:8: sentences[0].speaker must be a key of voices (Mina), received "Tom"`,
      `${firstPath}:11: sentences[0].notes[0].phrase must occur verbatim in "Hello.", received "Goodbye"`,
      `${secondPath}:1: id must be unique (first used at ${firstPath}:1), received "d-1"`,
      '7 validation errors',
    ].join('\n'),
  );
});

test.each([
  ['id', 'must be 1 to 40 ASCII letters', '../d-1'],
  ['title', 'must be text, received a list of 1', ['Monday']],
  ['sentences', 'must have 2 to 60 items, received a list of 61', createSentences(61)],
  ['sentences[0]', 'must be a mapping, received "Hello."', 'Hello.'],
  ['sentences[1].id', 'must be unique', 'd-1-a'],
  ['sentences[0].korean', 'must not be empty', ' '],
  ['sentences[0].korean', 'must not contain control or replacement characters', '안\u0007녕'],
  ['sentences[0].english', 'must be at most 250 characters', 'a'.repeat(251)],
  ['sentences[0].english', 'must not contain Hangul', '안녕하세요.'],
  ['sentences[0].english', 'must contain a letter or a digit', '...'],
  ['sentences[0].note', 'is not a known field', [NOTE]],
  ['sentences[0].notes', 'must have at most 3 items', [NOTE, NOTE, NOTE, NOTE]],
  ['sentences[0].recording', 'must exist, relative to the YAML file', 'missing.wav'],
  ['sentences[0].recording', 'must be a wav, m4a or mp3 file', 'a.yaml'],
])('reports that %s %s', async (field, expectedRule, value) => {
  const workspace = createWorkspace([set(createDialogue('d-1'), field, value)]);

  await expect(workspace.loadContent()).rejects.toThrow(`${field} ${expectedRule}`);
});

test('counts a character that JSON escapes twice', async () => {
  const workspace = createWorkspace([createDialogue('d-1', { title: '"'.repeat(51) })]);

  await expect(workspace.loadContent()).rejects.toThrow('title must be at most 100 characters');
});

test('reports a second spelling of a topic', async () => {
  const workspace = createWorkspace([
    createDialogue('d-1'),
    createDialogue('d-2', { topic: 'greetings.' }),
  ]);

  await expect(workspace.loadContent()).rejects.toThrow(
    'topic must have one spelling (first "Greetings"), received "greetings."',
  );
});

test('orders dialogues by id', async () => {
  const workspace = createWorkspace([createDialogue('d-2'), createDialogue('d-1')]);

  expect((await workspace.loadContent()).map(({ id }) => id)).toEqual(['d-1', 'd-2']);
});

test('ignores hidden files', async () => {
  const workspace = createWorkspace();
  workspace.writeFile('source/._a.yaml', Buffer.from([0, 5, 22, 7]));

  expect(await workspace.loadContent()).toHaveLength(1);
});

test('refuses a source directory without YAML files', async () => {
  await expect(findSourceFiles(createTemporaryDirectory())).rejects.toThrow(
    '--source-directory must contain a YAML file',
  );
});
