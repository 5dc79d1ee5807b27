import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { checkReferences, type SourceIndex } from './checkReferences';
import { SourceError, type SourceProblem } from './problems';
import { locateProblem, readYamlFile } from './readYamlFile';
import { type SourceDialogue, sourceFileSchema } from './sourceSchema';
import { validateSchema } from './validateSchema';
import { assertDirectory } from '../../storage/assertDirectory';

/** Lists the YAML files under `sourceDirectory`, except hidden ones such as editors' backups. */
export async function findSourceFiles(sourceDirectory: string): Promise<string[]> {
  await assertDirectory('--source-directory', sourceDirectory);
  const relativePaths = await readdir(sourceDirectory, { recursive: true });
  const filePaths = relativePaths
    .filter((relativePath) => /\.ya?ml$/i.test(relativePath))
    .filter((relativePath) => !relativePath.split(path.sep).some((name) => name.startsWith('.')))
    .map((relativePath) => path.join(sourceDirectory, relativePath));

  if (filePaths.length === 0) {
    throw new Error(`--source-directory must contain a YAML file, received "${sourceDirectory}"`);
  }
  return filePaths.sort();
}

async function loadSourceFile(
  filePath: string,
  sourceIndex: SourceIndex,
): Promise<{ dialogues: SourceDialogue[]; problems: SourceProblem[] }> {
  const { file, problems: yamlProblems } = await readYamlFile(filePath);
  if (!file) return { dialogues: [], problems: yamlProblems };

  const { data = [], problems } = validateSchema(sourceFileSchema, file.value);
  const fieldProblems = [...problems, ...checkReferences({ ...sourceIndex, file })];
  return {
    dialogues: data.map((dialogue) => ({ ...dialogue, filePath })),
    problems: fieldProblems
      .map((problem) => locateProblem(file, problem))
      .concat(yamlProblems)
      .sort((first, second) => first.line - second.line),
  };
}

/**
 * Resolves to the dialogues in id order, so that moving one between files changes nothing.
 *
 * @throws SourceError with every problem of every file.
 */
export async function loadDialogues(
  filePaths: string[],
  voiceNames: string[],
): Promise<SourceDialogue[]> {
  const sourceIndex: SourceIndex = {
    voiceNames,
    idLocations: new Map(),
    topicSpellings: new Map(),
  };
  const results = [];
  for (const filePath of filePaths) {
    results.push(await loadSourceFile(filePath, sourceIndex));
  }

  const problems = results.flatMap((result) => result.problems);
  if (problems.length > 0) throw new SourceError(problems);

  const dialogues = results.flatMap((result) => result.dialogues);
  return dialogues.sort((first, second) => (first.id < second.id ? -1 : 1));
}
