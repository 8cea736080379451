import path from 'node:path';
import { findForbiddenSources } from '../../scripts/native/bundleSources';

const projectRoot = path.resolve('/projects/dev/karstway');

function findAmong(...relativePaths: string[]): string[] {
  const sources = relativePaths.map(relativePath => path.join(projectRoot, relativePath));
  return findForbiddenSources(sources, projectRoot);
}

test('accepts the entry point, the app source and its dependencies', () => {
  expect(findAmong('index.js', 'src/App.tsx', 'node_modules/rxjs/test/index.js')).toEqual([]);
});

test.each(['dev', 'test', 'e2e', 'bench', 'scripts'])('reports a module from %s/', directory => {
  const modulePath = path.join(directory, 'index.ts');
  expect(findAmong('src/App.tsx', modulePath)).toEqual([modulePath]);
});
