import assert from 'node:assert/strict';
import { readProjectFile } from '../project';
import { assertFileExists, listFiles } from './projectFiles';

/** Each pattern captures the base name of the asset that a string literal in src/ refers to. */
const ASSET_KINDS = [
  { directory: 'src/assets/fonts', extension: 'ttf', pattern: /'(\w+-(?:Regular|Bold|Italic))'/g },
  { directory: 'src/assets/sounds', extension: 'wav', pattern: /'(\w+)\.wav'/g },
];

export function checkAssetReferences(): void {
  const sourceText = listFiles('src', /\.tsx?$/)
    .map(filePath => readProjectFile(filePath))
    .join('\n');
  for (const { directory, extension, pattern } of ASSET_KINDS) {
    const baseNames = [...sourceText.matchAll(pattern)].map(([, baseName]) => baseName);
    assert(baseNames.length > 0, `No literal in src/ matches ${pattern}`);
    baseNames.forEach(baseName =>
      assertFileExists(`${directory}/${baseName}.${extension}`, 'src/'),
    );
  }
}
