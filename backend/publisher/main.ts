import { availableParallelism } from 'node:os';

import { Command } from 'commander';

import { loadSpeechConfig } from './audio/speechConfig';
import { assertCatalogueSize } from './buildCatalogue';
import { type ContentPaths, DEFAULT_CONTENT_PATHS } from './contentPaths';
import { formatLibraryCounts } from './formatReport';
import { type LibraryDialogue, loadLibrary } from './loadLibrary';
import type { PublishOptions } from './publishLibrary';
import { publishWithProgress } from './publishWithProgress';
import { createIntegerParser } from '../cli/parseInteger';
import { runProgram } from '../cli/runProgram';
import { findSourceFiles } from './source/loadDialogues';

const program = new Command('publisher');

function addContentCommand(name: string): Command {
  const { sourceDirectory, voicesFile, respellingsFile } = DEFAULT_CONTENT_PATHS;
  return program
    .command(name)
    .option('--source-directory <directory>', 'dialogue YAML files', sourceDirectory)
    .option('--voices-file <file>', 'voice commands', voicesFile)
    .option('--respellings-file <file>', 'respellings for synthesis', respellingsFile);
}

async function loadContent(paths: ContentPaths): Promise<LibraryDialogue[]> {
  return loadLibrary(await findSourceFiles(paths.sourceDirectory), await loadSpeechConfig(paths));
}

addContentCommand('check')
  .description('Validates the dialogue sources and reports every error.')
  .action(async (options: ContentPaths) => {
    const library = await loadContent(options);
    assertCatalogueSize(library, 1);
    console.log(`The source is valid. ${formatLibraryCounts(library)}`);
  });

addContentCommand('publish')
  .description('Creates the missing clips and publishes the next catalogue version.')
  .requiredOption('--storage-directory <directory>', 'the directory that the API serves')
  .option(
    '--concurrency <count>',
    'clips created in parallel',
    createIntegerParser(1, 256),
    availableParallelism(),
  )
  .option('--prune', 'delete clips that neither the served nor the previous version uses')
  .action(async (options: ContentPaths & PublishOptions) => {
    const library = await loadContent(options);
    console.log(formatLibraryCounts(library));
    await publishWithProgress(library, options);
  });

runProgram(program);
