import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { BUILD_DIRECTORY } from './paths';
import { runCommand, ScriptError } from './processes';

const PLATFORMS = ['ios', 'android', 'web'];
const DEV_SOURCE_PATTERN = /^\/?(dev|tests|bench|node_modules\/offshoot-dev)\//;

function readJson<Shape>(filePath: string): Shape {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Shape;
}

function readBundleSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => readJson<{ sources: string[] }>(path.join(bundleDirectory, fileName)).sources);
}

function requireNoDevSources(bundleName: string, sources: string[], entrySource: string): void {
  // Without this, a change in the format of source paths would make the check pass vacuously.
  if (!sources.includes(entrySource))
    throw new ScriptError(`The ${bundleName} bundle does not list ${entrySource}.`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0)
    throw new ScriptError(`The ${bundleName} bundle contains ${devSources.join(', ')}.`);
  console.log(`${bundleName}: ${sources.length} modules, none from dev/`);
}

/** Builds the production entries of the app and the functions, and checks that they contain no dev code. */
export async function checkProductionBundles(): Promise<void> {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'production');
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runCommand(['expo', 'export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeFlags]);
  for (const platform of PLATFORMS) {
    const sources = readBundleSources(path.join(outputDirectory, '_expo/static/js', platform));
    requireNoDevSources(platform, sources, '/src/start.tsx');
  }

  const metafilePath = path.join(outputDirectory, 'functions.json');
  await runCommand(['npm', 'run', '--silent', 'build:functions', '--', `--metafile=${metafilePath}`]);
  const { inputs } = readJson<{ inputs: Record<string, unknown> }>(metafilePath);
  requireNoDevSources('functions', Object.keys(inputs), 'functions/src/index.ts');
}
