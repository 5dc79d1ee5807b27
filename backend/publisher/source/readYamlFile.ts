import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';

import { uniqBy } from 'lodash';
import { type Document, isNode, LineCounter, parseDocument, visit } from 'yaml';

import { MAX_SOURCE_FILE_BYTES } from './limits';
import { describeValue, type FieldPath, type FieldProblem, type SourceProblem } from './problems';
import { getErrorMessage } from '../../errors';

export interface YamlFile {
  filePath: string;
  /** Every scalar is a string. An empty file is `null`. */
  value: unknown;
  /** Returns the line of the node at `path`, or of its nearest ancestor that exists. */
  getLine(path: FieldPath): number;
}

interface YamlResult {
  /** Absent when the file cannot be parsed. */
  file?: YamlFile;
  problems: SourceProblem[];
}

function findNodeOffset(document: Document, path: FieldPath): number {
  const node = document.getIn(path, true);
  if (isNode(node) && node.range) return node.range[0];
  return path.length > 0 ? findNodeOffset(document, path.slice(0, -1)) : 0;
}

/** YAML reads the unquoted `Take bus #7.` as `Take bus` and a comment, without an error. */
function findTruncatedScalarOffsets(document: Document): number[] {
  const offsets: number[] = [];
  visit(document, {
    Scalar(_key, { type, comment, range }) {
      if (type === 'PLAIN' && range && /^\S/.test(comment ?? '')) offsets.push(range[1]);
    },
  });
  return offsets;
}

function createFileFailure(filePath: string, message: string): YamlResult {
  return { problems: [{ filePath, line: 1, message }] };
}

function parseYaml(filePath: string, text: string): YamlResult {
  // The parser's own line counting skips the lines inside an invalid token.
  const lineCounter = new LineCounter();
  for (const { index } of text.matchAll(/^|(?<=\n)/g)) lineCounter.addNewLine(index);

  // The failsafe schema keeps unquoted values such as `No`, `7:30` and `1.50` as written.
  const document = parseDocument(text, {
    schema: 'failsafe',
    prettyErrors: false,
    logLevel: 'error',
  });

  function createProblem(offset: number, rule: string): SourceProblem {
    const { line } = lineCounter.linePos(offset);
    const lineText = text.slice(lineCounter.lineStarts[line - 1], lineCounter.lineStarts[line]);
    return { filePath, line, message: `${rule}, received ${describeValue(lineText.trim())}` };
  }

  if (document.errors.length > 0) {
    const tabOffset = text.search(/^ *\t+ *\S/m);
    if (tabOffset >= 0) {
      return { problems: [createProblem(tabOffset, 'indentation must not use tabs')] };
    }

    const problems = document.errors.map(({ pos, message }) =>
      createProblem(pos[0], `invalid YAML (${message})`),
    );
    // One mistake can cause several parser errors on its line.
    return { problems: uniqBy(problems, 'line') };
  }
  return {
    file: {
      filePath,
      value: document.toJS(),
      getLine: (path) => lineCounter.linePos(findNodeOffset(document, path)).line,
    },
    problems: findTruncatedScalarOffsets(document).map((offset) =>
      createProblem(offset, 'text that contains " #" must be quoted'),
    ),
  };
}

export async function readYamlFile(filePath: string): Promise<YamlResult> {
  try {
    const { size } = await stat(filePath);
    if (size > MAX_SOURCE_FILE_BYTES) {
      const message = `file size must be at most ${MAX_SOURCE_FILE_BYTES} bytes, received ${size}`;
      return createFileFailure(filePath, message);
    }
    const bytes = await readFile(filePath);
    if (!isUtf8(bytes)) return createFileFailure(filePath, 'file encoding must be UTF-8');

    const text = new TextDecoder().decode(bytes);
    return parseYaml(filePath, text.replace(/\r\n?/g, '\n').replaceAll('\u00A0', ' '));
  } catch (error) {
    // The file is unreadable, or it has an unresolved or excessively expanded alias.
    return createFileFailure(filePath, getErrorMessage(error));
  }
}

/** Formats `[3, 'sentences', 0, 'korean']` as `sentences[0].korean`. */
function formatFieldPath(path: FieldPath): string {
  const text = path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`));
  return text.join('').replace(/^(\[\d+\])?\./, '') || 'the document';
}

export function locateProblem(file: YamlFile, { path, message }: FieldProblem): SourceProblem {
  return {
    filePath: file.filePath,
    line: file.getLine(path),
    message: `${formatFieldPath(path)} ${message}`,
  };
}
