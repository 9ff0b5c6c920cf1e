import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT, runExpo } from './run-expo';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build', 'bundles');
const PLATFORMS = ['android', 'ios'] as const;
const NON_PRODUCTION_SOURCE =
  /^\/(dev|test|e2e|benchmarks|scripts)\/|^\/(?!node_modules\/).*__tests__/;
/** The Hermes compiler has no Linux build for Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

/** Exports both production bundles and checks their sources. */
export function checkBundles(): void {
  runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ]);
  const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  for (const platform of PLATFORMS) {
    checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
  }
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  assert.ok(
    sources.includes('/app/_layout.tsx'),
    `The ${platform} source map must list paths from the repository root, such as /app/_layout.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
    [],
  );
  const sizeBytes = fs.statSync(bundlePath).size.toLocaleString('en');
  const format = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'JavaScript';
  console.log(
    `${platform} bundle: ${sizeBytes} bytes of ${format}, ${sources.length} sources, none from dev/ or test/`,
  );
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(fs.readFileSync(filePath, 'utf8')) as Content;
}
