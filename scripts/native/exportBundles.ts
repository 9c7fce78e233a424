import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runExpoCommand, runInTemporaryDirectory } from './expoCli';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

export interface PhoneBundle {
  platform: Platform;
  /** The size of the Hermes bytecode, or null on Arm Linux, for which hermesc has no build. */
  bytecodeByteCount: number | null;
  /** The bundled modules, relative to the project root. */
  sourcePaths: string[];
  /** The MD5 hash of each bundled font file. */
  fontHashes: string[];
}

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string; ext: string }[] }>;
}

export const MAX_BYTECODE_BYTE_COUNT = 6_000_000;

const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';
const FONT_EXTENSIONS = ['ttf', 'otf'];

function readBundle(outputDirectory: string, platform: Platform): PhoneBundle {
  const readJson = (name: string) =>
    JSON.parse(readFileSync(path.join(outputDirectory, name), 'utf8'));
  const metadata: ExportMetadata = readJson('metadata.json');
  const { bundle, assets } = metadata.fileMetadata[platform];
  const sourceMap: { sources: string[] } = readJson(`${bundle}.map`);
  const { size } = statSync(path.join(outputDirectory, bundle));
  return {
    platform,
    bytecodeByteCount: CAN_COMPILE_BYTECODE ? size : null,
    sourcePaths: sourceMap.sources.map((source) => source.replace(/^\//, '')),
    fontHashes: assets
      .filter((asset) => FONT_EXTENSIONS.includes(asset.ext))
      .map((asset) => path.basename(asset.path)),
  };
}

/** Builds the production bundle of `index.ts` for both phones. It leaves no file behind. */
export function exportPhoneBundles(): Promise<PhoneBundle[]> {
  return runInTemporaryDirectory(async (outputDirectory) => {
    await runExpoCommand('cli', [
      'export',
      '--source-maps',
      ...['--output-dir', outputDirectory],
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
    ]);
    return PLATFORMS.map((platform) => readBundle(outputDirectory, platform));
  });
}
