import type { z } from 'zod';

import { createFieldProblem, type FieldProblem } from './problems';

const YAML_TYPE_NAMES: Record<string, string> = {
  string: 'text',
  array: 'a list',
  tuple: 'a list',
  object: 'a mapping',
  record: 'a mapping',
};

function convertIssue(issue: z.core.$ZodIssue): FieldProblem[] {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => ({
      path: [...issue.path, key],
      message: 'is not a known field',
    }));
  }
  if (issue.code === 'invalid_type') {
    const rule =
      issue.input === undefined ? 'is required' : `must be ${YAML_TYPE_NAMES[issue.expected]}`;
    return [createFieldProblem(issue.path, rule, issue.input)];
  }
  return [createFieldProblem(issue.path, issue.message, issue.input)];
}

/** Returns `data` only when there are no problems. */
export function validateSchema<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
): { data?: Output; problems: FieldProblem[] } {
  const { data, error } = schema.safeParse(value, { reportInput: true });
  return { data, problems: error?.issues.flatMap(convertIssue) ?? [] };
}
