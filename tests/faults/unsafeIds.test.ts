import { selectDownloadItems } from '@/store/downloads/selectors';
import { downloadDialogues } from '@/store/downloads/thunks';
import { selectIsCompleted } from '@/store/progress/selectors';
import { selectStarredSentences } from '@/store/starred/selectors';
import { loadStarredSentences } from '@/store/starred/thunks';
import { toggleStar } from '@/store/stars/thunks';
import { buildCatalogue } from '@/tests/support/store/buildCatalogue';
import { completeDialogue, launchTestApp } from '@/tests/support/store/launchTestApp';

describe.each([
  '../../Library',
  '/absolute',
  'a\\..\\b',
  '한글 ?#%',
  'constructor',
  'toString',
  '__proto__',
])('%j as a dialogue id, sentence id and audio key', (id) => {
  const catalogue = buildCatalogue({
    dialogueIds: [id],
    sentenceCount: 2,
    editSentence: ({ dialogueId, index }) =>
      dialogueId === id && index === 0 ? { id, audioKey: id } : {},
  });

  test('downloads to paths that contain no catalogue string', async () => {
    const app = await launchTestApp(catalogue);

    await app.runActions(downloadDialogues([id]));
    await app.launch();

    expect(selectDownloadItems(app.state)).toMatchObject([{ dialogue: { id } }]);
    expect(app.files.listFilePaths()).toEqual(['2/0.mp3', '2/1.mp3']);
  });

  test('can be starred', async () => {
    const app = await launchTestApp(catalogue);

    await app.runActions(toggleStar(catalogue.sentences[0]!));
    await app.launch();
    await app.runActions(loadStarredSentences());

    expect(selectStarredSentences(app.state)).toMatchObject([{ id }]);
  });

  test('can be completed', async () => {
    const app = await launchTestApp(catalogue);

    await completeDialogue(app, id);
    await app.launch();

    expect(selectIsCompleted(app.state, id)).toBe(true);
  });
});
