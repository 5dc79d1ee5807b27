import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './runExpo';

/** The Hermes compiler has no binary for Arm Linux. */
export const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

interface NativeBundle {
  code: Buffer;
  sourcePaths: string[];
}

/** Paths are relative to the project directory, with forward slashes. */
export interface NativeExport {
  ios: NativeBundle;
  android: NativeBundle;
  assetPaths: string[];
}

function readJson<Value>(directory: string, fileName: string): Value {
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
}

function readBundle(directory: string, platform: 'ios' | 'android'): NativeBundle {
  type Metadata = { fileMetadata: Record<typeof platform, { bundle: string }> };
  const { bundle } = readJson<Metadata>(directory, 'metadata.json').fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(directory, `${bundle}.map`);
  return {
    code: readFileSync(path.join(directory, bundle)),
    sourcePaths: sources.map((source) => source.replace(/^\//, '')),
  };
}

function readAssetPaths(directory: string): string[] {
  return Object.values(readJson<Record<string, { files: string[] }>>(directory, 'assetmap.json'))
    .flatMap((asset) => asset.files)
    .map((filePath) => path.relative(PROJECT_DIRECTORY, filePath).replaceAll(path.sep, '/'));
}

/** Exports the release bundles of both platforms and returns what they contain. */
export async function exportNativeBundles(): Promise<NativeExport> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hanmadi-export-'));
  const args = ['export', '--source-maps', '--dump-assetmap', '--output-dir', outputDirectory];
  if (!CAN_COMPILE_BYTECODE) args.push('--no-bytecode');

  try {
    await runExpo(args, {
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_URL: 'https://content.example.com',
    });
    return {
      ios: readBundle(outputDirectory, 'ios'),
      android: readBundle(outputDirectory, 'android'),
      assetPaths: readAssetPaths(outputDirectory),
    };
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
