import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { PLATFORMS, readProjectFile, resolveProjectPath } from '../project';
import { listLinkedLibraries } from './autolinking';
import { findNetworkReferences } from './networkReferences';
import { ANDROID_MAIN, IOS_APP, listFiles, readPlist, readXmlElements } from './projectFiles';

const MAIN_MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const RELEASE_PERMISSIONS = ['android.permission.CAMERA', 'android.permission.VIBRATE'];
const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];
const BACKUP_DOMAINS = ['database', 'external', 'file', 'root', 'sharedpref'];
const COMMENT_LINE_PATTERN = /^\s*(\/\/|#).*$/gm;
const NETWORK_SDK_PATTERN =
  /firebase|crashlytics|mlkit|play-services|com\.google\.android\.gms|analytics|sentry|bugsnag|amplitude|mixpanel|appsflyer|appcenter|datadog|fbsdk|retrofit|alamofire|afnetworking|sdwebimage/i;

/** Returns the files directly inside `subdirectory` of each linked library that match `pattern`. */
function listLibraryFiles(libraries: string[], subdirectory: string, pattern: RegExp): string[] {
  return libraries
    .map(packageName => path.join('node_modules', packageName, subdirectory))
    .filter(directory => existsSync(resolveProjectPath(directory)))
    .flatMap(directory =>
      readdirSync(resolveProjectPath(directory))
        .filter(fileName => pattern.test(fileName))
        .map(fileName => path.join(directory, fileName)),
    );
}

/** Merges the permissions of the app and of its npm libraries as the release build does. */
export function checkReleasePermissions(): void {
  const libraries = listLinkedLibraries('android');
  const libraryManifests = listLibraryFiles(libraries, 'android/src/main', /^AndroidManifest/);
  const requested = new Set<string | undefined>();
  const removed = new Set<string | undefined>();
  for (const manifestPath of [MAIN_MANIFEST, RELEASE_MANIFEST, ...libraryManifests]) {
    for (const { attributes } of readXmlElements(manifestPath, 'uses-permission')) {
      (attributes['tools:node'] === 'remove' ? removed : requested).add(attributes['android:name']);
    }
  }
  assert.deepEqual([...requested].filter(name => !removed.has(name)).sort(), RELEASE_PERMISSIONS);
  // A Maven dependency, whose manifest is not available here, could request either.
  NETWORK_PERMISSIONS.forEach(name => assert(removed.has(name), `${name} is not removed`));
}

export function checkBackupsDisabled(): void {
  const [{ attributes }] = readXmlElements(MAIN_MANIFEST, 'application');
  assert.equal(attributes['android:allowBackup'], 'false', 'allowBackup must be false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
  for (const ruleName of ['cloud-backup', 'device-transfer']) {
    const [rule] = readXmlElements(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`, ruleName);
    assert.deepEqual(
      rule.children.map(child => `${child.name} ${child.attributes.domain}`).sort(),
      BACKUP_DOMAINS.map(domain => `exclude ${domain}`),
    );
  }
}

export function checkPrivacyManifest(): void {
  const manifest = readPlist<{
    NSPrivacyTracking: boolean;
    NSPrivacyCollectedDataTypes: object[];
    NSPrivacyAccessedAPITypes: { NSPrivacyAccessedAPITypeReasons: string[] }[];
  }>(`${IOS_APP}/PrivacyInfo.xcprivacy`);
  assert.equal(manifest.NSPrivacyTracking, false, 'NSPrivacyTracking must be false');
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  const reasons = manifest.NSPrivacyAccessedAPITypes.flatMap(
    apiType => apiType.NSPrivacyAccessedAPITypeReasons,
  );
  assert(reasons.includes('E174.1'), 'The disk space reason E174.1 is not declared');
}

export function checkNoNetworkCalls(): void {
  for (const filePath of ['index.js', ...listFiles('src', /\.[jt]sx?$/)]) {
    const references = findNetworkReferences(filePath, readProjectFile(filePath));
    assert.deepEqual(references, [], `${filePath} refers to ${references}`);
  }
}

export function checkNoNetworkSdks(): void {
  const libraries = [...new Set(PLATFORMS.flatMap(listLinkedLibraries))];
  const buildFiles = ['.', 'android', 'ios', 'apple'].flatMap(subdirectory =>
    listLibraryFiles(libraries, subdirectory, /\.(podspec|gradle|gradle\.kts)$/),
  );
  for (const filePath of [...buildFiles, 'android/app/build.gradle', 'ios/Podfile']) {
    const buildScript = readProjectFile(filePath).replace(COMMENT_LINE_PATTERN, '');
    const match = `${filePath} ${buildScript}`.match(NETWORK_SDK_PATTERN);
    assert(match === null, `${filePath} depends on ${match}`);
  }
}
