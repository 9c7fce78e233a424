import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { MAX_BYTECODE_BYTE_COUNT } from './exportBundles';
import type { PhoneBundle } from './exportBundles';

const DEVELOPMENT_PATH_PATTERN = /^(dev|test|bench|scripts)\//;
const EXPECTED_FONTS = [
  '@expo-google-fonts/roboto/300Light/Roboto_300Light.ttf',
  '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf',
  '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf',
  '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
];

function hashFont(specifier: string): string {
  const content = readFileSync(require.resolve(specifier));
  return createHash('md5').update(content).digest('hex');
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function checkSources({ platform, sourcePaths }: PhoneBundle): void {
  // Without this, a change in the format of source paths would make the next assertion vacuous.
  assert.ok(sourcePaths.includes('src/App.tsx'), `The ${platform} source map lacks src/App.tsx`);
  const developmentPaths = sourcePaths.filter((source) => DEVELOPMENT_PATH_PATTERN.test(source));
  assert.deepEqual({ developmentPaths }, { developmentPaths: [] });
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/ or test/`);
}

function checkFonts({ platform, fontHashes }: PhoneBundle): void {
  assert.deepEqual(
    new Set(fontHashes),
    new Set(EXPECTED_FONTS.map(hashFont)),
    `The ${fontHashes.length} fonts in the ${platform} bundle differ from EXPECTED_FONTS`,
  );
  console.log(`${platform}: only the ${EXPECTED_FONTS.length} expected fonts`);
}

function checkBytecodeSize({ platform, bytecodeByteCount }: PhoneBundle): void {
  if (bytecodeByteCount === null) {
    console.warn(`${platform}: bytecode size NOT checked, because hermesc has no Arm Linux build`);
    return;
  }
  const limit = formatMegabytes(MAX_BYTECODE_BYTE_COUNT);
  const summary = `${platform}: ${formatMegabytes(bytecodeByteCount)} of Hermes bytecode (limit ${limit})`;
  assert.ok(bytecodeByteCount <= MAX_BYTECODE_BYTE_COUNT, summary);
  console.log(summary);
}

export function checkBundle(bundle: PhoneBundle): void {
  checkSources(bundle);
  checkFonts(bundle);
  checkBytecodeSize(bundle);
}
