export type FieldPath = PropertyKey[];

/** A validation failure, located by its path in the parsed YAML value. */
export interface FieldProblem {
  path: FieldPath;
  message: string;
}

/** A validation failure, located in its file. */
export interface SourceProblem {
  filePath: string;
  line: number;
  message: string;
}

const MAX_EXCERPT_LENGTH = 80;

export function describeValue(value: unknown): string {
  if (value === undefined || value === null) return 'nothing';
  if (Array.isArray(value)) return `a list of ${value.length}`;
  if (typeof value === 'object') return 'a mapping';

  const text = String(value);
  return JSON.stringify(
    text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text,
  );
}

export function createFieldProblem(path: FieldPath, rule: string, value: unknown): FieldProblem {
  return { path, message: `${rule}, received ${describeValue(value)}` };
}

export class SourceError extends Error {
  readonly problems: SourceProblem[];

  constructor(problems: SourceProblem[]) {
    const lines = problems.map(({ filePath, line, message }) => `${filePath}:${line}: ${message}`);
    const total = `${problems.length} validation ${problems.length === 1 ? 'error' : 'errors'}`;
    super([...lines, total].join('\n'));
    this.problems = problems;
  }
}
