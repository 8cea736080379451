import assert from 'node:assert/strict';
import path from 'node:path';
import { readProjectFile } from '../project';
import {
  ANDROID_MAIN,
  APPLICATION_ID,
  appName,
  assertFileContains,
  assertFileExists,
  listFiles,
  readXmlElements,
  readXmlText,
} from './projectFiles';

const APP_BUILD_SCRIPT = 'android/app/build.gradle';
const MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const SOURCE_DIRECTORY = `${ANDROID_MAIN}/java/${APPLICATION_ID.replaceAll('.', '/')}`;

/** Matches `@type/name`, except AppCompat's own `abc_` resources. */
const RESOURCE_REFERENCE_PATTERN = /@[a-z]+\/(?!abc_)\w+/g;

/** Returns `@type/name` for each resource that the file at `filePath` defines. */
function listResourceNames(filePath: string): string[] {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  if (resourceType !== 'values') {
    return [`@${resourceType}/${path.parse(filePath).name}`];
  }
  const [resources] = readXmlElements(filePath, 'resources');
  return resources.children.map(({ name, attributes }) => `@${name}/${attributes.name}`);
}

export function checkAndroidIdentity(): void {
  assertFileContains(APP_BUILD_SCRIPT, `applicationId "${APPLICATION_ID}"`);
  assertFileContains(APP_BUILD_SCRIPT, `namespace "${APPLICATION_ID}"`);
  assertFileContains(`${SOURCE_DIRECTORY}/MainActivity.kt`, `String = "${appName}"`);
  for (const elementName of ['application', 'activity']) {
    const [{ attributes }] = readXmlElements(MANIFEST, elementName);
    assertFileExists(`${SOURCE_DIRECTORY}/${attributes['android:name']?.slice(1)}.kt`, MANIFEST);
  }
}

export function checkAndroidResources(): void {
  const resourceNames = listFiles(`${ANDROID_MAIN}/res`, /\.(xml|png)$/).flatMap(listResourceNames);
  for (const filePath of listFiles('android/app/src', /\.xml$/)) {
    for (const reference of readXmlText(filePath).match(RESOURCE_REFERENCE_PATTERN) ?? []) {
      assert(resourceNames.includes(reference), `${filePath} names a missing ${reference}`);
    }
  }
  assertFileContains(APP_BUILD_SCRIPT, 'assets.srcDirs += ["../../src/assets"]');
}

export function checkAndroidSigning(): void {
  assertFileContains(APP_BUILD_SCRIPT, 'signingConfig signingConfigs.release');
  assert(
    !readProjectFile(APP_BUILD_SCRIPT).includes('signingConfigs.debug'),
    `${APP_BUILD_SCRIPT} must not name signingConfigs.debug`,
  );
}
