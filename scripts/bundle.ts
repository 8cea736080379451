// Builds the release JavaScript bundle of each platform and compiles it to Hermes bytecode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { findForbiddenSources } from './native/bundleSources';
import {
  PLATFORMS,
  PROJECT_ROOT,
  readProjectJson,
  resolveProjectPath,
  runNodeScript,
  type NativePlatform,
} from './project';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  assert(hermescPath, `hermes-compiler has no binary for platform ${process.platform}`);
  execFileSync(
    resolveProjectPath('node_modules/hermes-compiler/hermesc', hermescPath),
    ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function buildBundle(platform: NativePlatform): void {
  const outputDirectory = resolveProjectPath('build/bundle', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  // As in the Gradle and Xcode builds, which leave minification to hermesc.
  runNodeScript('node_modules/react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const { sources } = readProjectJson<{ sources: string[] }>(sourceMapPath);
  const forbiddenSources = findForbiddenSources(sources, PROJECT_ROOT);
  assert.deepEqual(forbiddenSources, [], `The ${platform} bundle includes ${forbiddenSources}`);

  compileBytecode(bundlePath, bytecodePath);
  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${path.relative(PROJECT_ROOT, bytecodePath)}: ${sizeMb} MB, ${sources.length} modules, none from dev/ or test/`,
  );
}

PLATFORMS.forEach(buildBundle);
