import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');
export const PLATFORMS = ['android', 'ios'] as const;
export type NativePlatform = (typeof PLATFORMS)[number];

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(PROJECT_ROOT, ...segments);
}

export function readProjectFile(...segments: string[]): string {
  return readFileSync(resolveProjectPath(...segments), 'utf8');
}

export function readProjectJson<Contents>(...segments: string[]): Contents {
  return JSON.parse(readProjectFile(...segments));
}

/** Runs the script at `scriptPath` from the project root and returns its standard output. */
export function runNodeScript(scriptPath: string, args: string[]): string {
  return execFileSync(process.execPath, [resolveProjectPath(scriptPath), ...args], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
