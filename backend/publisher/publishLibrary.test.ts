import { readFixtureCatalogue, readFixtureMedia } from '@/dev/fixture/readFixture';
import { createDialogue, createSentence, createWorkspace } from '@/tests/backend/contentWorkspace';

function createEditedDialogue(english: string, overrides: object = {}) {
  const sentences = [
    createSentence('d-1-a', 'Hello.'),
    createSentence('d-1-b', english, overrides),
  ];
  return createDialogue('d-1', { sentences });
}

function readRecording(index: number) {
  return readFixtureMedia(readFixtureCatalogue().sentences[index]!.audioKey);
}

async function createPublishedWorkspace(dialogues?: object[]) {
  const workspace = createWorkspace(dialogues);
  await workspace.publishContent();
  return workspace;
}

test('publishes flat dialogue, sentence and note records as version 1', async () => {
  const note = { phrase: 'morning', meaning: '아침', explanation: '정오까지 써요.' };
  const workspace = await createPublishedWorkspace([
    createEditedDialogue('Good morning.', { notes: [note] }),
  ]);

  expect(await workspace.readCatalogue()).toEqual({
    version: 1,
    dialogues: [
      {
        id: 'd-1',
        level: 'B1',
        topic: 'Greetings',
        title: 'First meeting',
        sentenceCount: 2,
        catalogueVersion: 1,
      },
    ],
    sentences: [
      expect.objectContaining({ id: 'd-1-a', index: 0 }),
      {
        id: 'd-1-b',
        dialogueId: 'd-1',
        index: 1,
        speaker: 'Mina',
        english: 'Good morning.',
        korean: '안녕하세요.',
        audioKey: expect.stringMatching(/^d-1\/d-1-b-[0-9a-f]{12}\.mp3$/),
        durationMs: expect.closeTo(980, -2),
      },
    ],
    expressionNotes: [{ sentenceId: 'd-1-b', ...note }],
  });
});

test('creates no version and no clip for an unchanged source', async () => {
  const workspace = await createPublishedWorkspace();

  expect(await workspace.publishContent()).toMatchObject({ version: 1, createdClipCount: 0 });
});

test('synthesizes one clip for one edited sentence', async () => {
  const workspace = await createPublishedWorkspace();
  workspace.writeDialogues([createEditedDialogue('Good evening.')]);

  expect(await workspace.publishContent()).toMatchObject({ version: 2, createdClipCount: 1 });
});

test('publishes an edited translation without synthesis', async () => {
  const workspace = await createPublishedWorkspace();
  workspace.writeDialogues([createEditedDialogue('Good morning.', { korean: '좋은 아침.' })]);

  expect(await workspace.publishContent()).toMatchObject({ version: 2, createdClipCount: 0 });
});

test('resynthesizes only the clips that a respelling affects', async () => {
  const workspace = await createPublishedWorkspace();
  workspace.writeFile('respellings.yaml', 'morning: mourning');

  await workspace.publishContent();

  expect(workspace.readVoiceInputs()).toEqual(['Hello.', 'Good morning.', 'Good mourning.']);
});

test('uses the spoken field for synthesis only', async () => {
  const workspace = await createPublishedWorkspace([
    createEditedDialogue('I read it.', { spoken: 'I red it.' }),
  ]);

  expect(workspace.readVoiceInputs()[1]).toBe('I red it.');
  expect((await workspace.readCatalogue()).sentences[1]?.english).toBe('I read it.');
});

test('passes shell syntax to the voice as text', async () => {
  const workspace = await createPublishedWorkspace([createEditedDialogue('It\'s $HOME; "a" & b.')]);

  expect(workspace.readVoiceInputs()[1]).toBe('It\'s $HOME; "a" & b.');
});

test('uses a recording instead of the voice', async () => {
  const workspace = createWorkspace([createEditedDialogue('Hi.', { recording: 'audio/b.mp3' })]);
  workspace.writeFile('source/audio/b.mp3', readRecording(0));

  expect(await workspace.publishContent()).toMatchObject({ createdClipCount: 2 });
  expect(workspace.readVoiceInputs()).toEqual(['Hello.']);
});

test('creates a new clip when the content of a recording changes', async () => {
  const workspace = createWorkspace([createEditedDialogue('Hi.', { recording: 'b.mp3' })]);
  workspace.writeFile('source/b.mp3', readRecording(0));
  await workspace.publishContent();
  workspace.writeFile('source/b.mp3', readRecording(1));

  expect(await workspace.publishContent()).toMatchObject({ version: 2, createdClipCount: 1 });
});

test('keeps a starred id on its sentence through an inserted line and a typo fix', async () => {
  const workspace = await createPublishedWorkspace([createEditedDialogue('Good mornign.')]);
  const starredId = (await workspace.readCatalogue()).sentences[1]?.id;
  const dialogue = createEditedDialogue('Good morning.');
  dialogue.sentences.unshift(createSentence('d-1-c', 'Excuse me.'));
  workspace.writeDialogues([dialogue]);

  await workspace.publishContent();

  const { sentences } = await workspace.readCatalogue();
  expect(sentences.find(({ id }) => id === starredId)).toMatchObject({
    english: 'Good morning.',
    index: 2,
  });
});

test('reports added, changed and removed dialogues', async () => {
  const workspace = await createPublishedWorkspace(
    ['d-1', 'd-2', 'd-3'].map((id) => createDialogue(id)),
  );
  workspace.writeDialogues([
    createDialogue('d-1'),
    createDialogue('d-2', { title: 'Second meeting' }),
    createDialogue('d-4'),
  ]);

  expect(await workspace.publishContent()).toMatchObject({
    addedIds: ['d-4'],
    changedIds: ['d-2'],
    removedIds: ['d-3'],
  });
});

test('reports progress before the first clip and after each one', async () => {
  const progress: string[] = [];

  await createWorkspace().publishContent({
    onProgress: (createdCount, missingCount) => progress.push(`${createdCount}/${missingCount}`),
  });

  expect(progress).toEqual(['0/2', '1/2', '2/2']);
});
