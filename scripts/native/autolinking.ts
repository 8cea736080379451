import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  readProjectJson,
  resolveProjectPath,
  runNodeScript,
  type NativePlatform,
} from '../project';
import { listFiles, packageJson } from './projectFiles';

/** `expo.autolinking.exclude` in package.json drops the others that `expo` depends on. */
const EXPO_MODULES: Record<NativePlatform, string[]> = {
  android: ['expo', 'expo-keep-awake', 'expo-modules-core'],
  ios: ['expo', 'expo-keep-awake', 'expo-modules-core', 'expo-modules-jsi'],
};

/** Runs the autolinker that settings.gradle and the Podfile run. */
function runAutolinking<Output>(command: string, platform: NativePlatform): Output {
  const args = [command, '--json', '--platform', platform];
  return JSON.parse(runNodeScript('node_modules/expo/bin/autolinking', args));
}

function listExpoModules(platform: NativePlatform): string[] {
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>('resolve', platform);
  return modules.map(({ packageName }) => packageName).sort();
}

/** Returns the package name of every library that is linked into the `platform` build. */
export function listLinkedLibraries(platform: NativePlatform): string[] {
  const { dependencies } = runAutolinking<{ dependencies: object }>(
    'react-native-config',
    platform,
  );
  return [...new Set([...Object.keys(dependencies), ...listExpoModules(platform)])];
}

function hasNativeCode(packageName: string): boolean {
  return existsSync(resolveProjectPath('node_modules', packageName, 'android'));
}

export function checkAutolinking(platform: NativePlatform): void {
  const linkedLibraries = listLinkedLibraries(platform);
  for (const packageName of Object.keys(packageJson.dependencies).filter(hasNativeCode)) {
    assert(linkedLibraries.includes(packageName), `${packageName} is not linked on ${platform}`);
  }
  assert.deepEqual(listExpoModules(platform), EXPO_MODULES[platform]);
}

function listCodegenSpecNames(): string[] {
  return Object.keys(packageJson.dependencies).flatMap(packageName => {
    const { codegenConfig } = readProjectJson<{ codegenConfig?: { name?: string } }>(
      'node_modules',
      packageName,
      'package.json',
    );
    return codegenConfig?.name ?? [];
  });
}

export function checkCodegen(platform: NativePlatform): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'karstway-codegen-'));
  try {
    runNodeScript('node_modules/react-native/scripts/generate-codegen-artifacts.js', [
      '--path=.',
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ]);
    const headerPaths = listFiles(outputDirectory, /\.h$/);
    for (const specName of listCodegenSpecNames()) {
      assert(
        headerPaths.some(headerPath => headerPath.includes(specName)),
        `Codegen wrote no ${platform} header for ${specName}`,
      );
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
