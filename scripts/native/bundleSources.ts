import path from 'node:path';

/** The top-level entries that a release bundle may draw on. Metro generates `__prelude__`. */
const RELEASE_ENTRIES = [
  '__prelude__',
  'app.json',
  'index.js',
  'node_modules',
  'package.json',
  'src',
];

/** Returns the source map's `sources` that must not ship, relative to `projectRoot`. */
export function findForbiddenSources(sources: string[], projectRoot: string): string[] {
  return sources
    .map(source => path.relative(projectRoot, path.resolve(projectRoot, source)))
    .filter(source => !RELEASE_ENTRIES.includes(source.split(path.sep)[0]));
}
