import { z } from 'zod';

import { createRespeller } from './respellText';
import { normalizeEnglish } from '../source/normalizeText';
import { SourceError } from '../source/problems';
import { locateProblem, readYamlFile } from '../source/readYamlFile';
import { validateSchema } from '../source/validateSchema';

export const OUTPUT_PLACEHOLDER = '{output}';

const voiceSchema = z.strictObject({
  command: z
    .tuple([z.string().min(1, 'must name an executable')], z.string())
    .refine(
      (command) => command.some((argument) => argument.includes(OUTPUT_PLACEHOLDER)),
      `must contain ${OUTPUT_PLACEHOLDER}`,
    ),
  environment: z.record(z.string(), z.string()).default({}),
});
const voicesSchema = z.record(z.string(), voiceSchema);

const wordSchema = z.string().overwrite(normalizeEnglish).min(1, 'must not be empty');
const respellingsSchema = z.record(wordSchema, wordSchema);

export type Voice = z.infer<typeof voiceSchema>;

export interface SpeechConfig {
  voices: Record<string, Voice>;
  respellText(text: string): string;
}

export interface SpeechConfigFiles {
  voicesFile: string;
  respellingsFile: string;
}

async function readConfigFile<Output>(
  filePath: string,
  schema: z.ZodType<Output>,
): Promise<Output> {
  const { file, problems: yamlProblems } = await readYamlFile(filePath);
  if (!file || yamlProblems.length > 0) throw new SourceError(yamlProblems);

  const { data, problems } = validateSchema(schema, file.value ?? {});
  if (!data) throw new SourceError(problems.map((problem) => locateProblem(file, problem)));
  return data;
}

export async function loadSpeechConfig(files: SpeechConfigFiles): Promise<SpeechConfig> {
  return {
    voices: await readConfigFile(files.voicesFile, voicesSchema),
    respellText: createRespeller(await readConfigFile(files.respellingsFile, respellingsSchema)),
  };
}
