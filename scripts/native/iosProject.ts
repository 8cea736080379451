import assert from 'node:assert/strict';
import path from 'node:path';
import sharp from 'sharp';
import { project, type ProjectObjects } from 'xcode';
import { readProjectJson, resolveProjectPath } from '../project';
import {
  APPLICATION_ID,
  appName,
  assertFileContains,
  assertFileExists,
  IOS_APP,
  listFiles,
  packageJson,
  readPlist,
  readXmlElements,
} from './projectFiles';

const XCODE_PROJECT = `${IOS_APP}.xcodeproj/project.pbxproj`;
const INFO_PLIST = `${IOS_APP}/Info.plist`;
const ASSET_CATALOG = `${IOS_APP}/Images.xcassets`;
const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readProjectObjects(): ProjectObjects {
  return project(resolveProjectPath(XCODE_PROJECT)).parseSync().hash.project.objects;
}

function listEntries<Entry extends object>(section: Record<string, Entry | string>): Entry[] {
  return Object.values(section).filter((entry): entry is Entry => typeof entry !== 'string');
}

function getEntry<Entry extends object>(
  section: Record<string, Entry | string>,
  id: string,
): Entry {
  const entry = section[id];
  assert(typeof entry === 'object', `${XCODE_PROJECT} has no object with id ${id}`);
  return entry;
}

/** Returns the path, from the project root, of each file that Xcode copies into the app. */
function listResourcePaths(): string[] {
  const { PBXBuildFile, PBXFileReference, PBXResourcesBuildPhase } = readProjectObjects();
  return listEntries(PBXResourcesBuildPhase)
    .flatMap(({ files }) => files)
    .map(({ value }) => getEntry(PBXFileReference, getEntry(PBXBuildFile, value).fileRef))
    .map(fileReference => path.join('ios', fileReference.path.replaceAll('"', '')));
}

export function checkIosIdentity(): void {
  const targetSettings = listEntries(readProjectObjects().XCBuildConfiguration)
    .map(({ buildSettings }) => buildSettings)
    .filter(settings => settings.PRODUCT_NAME === appName);
  assert.equal(targetSettings.length, 2, `Target ${appName} needs Debug and Release settings`);
  for (const settings of targetSettings) {
    assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, APPLICATION_ID);
    assert.equal(
      settings.MARKETING_VERSION,
      packageJson.version,
      `MARKETING_VERSION must equal the package.json version, ${packageJson.version}`,
    );
    assertFileContains('ios/Podfile', `platform :ios, '${settings.IPHONEOS_DEPLOYMENT_TARGET}'`);
  }
  assertFileContains('ios/Podfile', `target '${appName}'`);
  assertFileContains(`${IOS_APP}/AppDelegate.swift`, `reactNativeFactoryModuleName = "${appName}"`);
}

export function checkIosResources(): void {
  const resourcePaths = listResourcePaths();
  resourcePaths.forEach(resourcePath => assertFileExists(resourcePath, XCODE_PROJECT));

  const info = readPlist<{ UIAppFonts: string[]; UILaunchStoryboardName: string }>(INFO_PLIST);
  const storyboardPath = path.join(IOS_APP, `${info.UILaunchStoryboardName}.storyboard`);
  const fontPaths = listFiles('src/assets/fonts', /\.ttf$/);
  const expectedPaths = [
    ...fontPaths,
    ...listFiles('src/assets/sounds', /\.wav$/),
    storyboardPath,
    path.join(ASSET_CATALOG),
    path.join(IOS_APP, 'PrivacyInfo.xcprivacy'),
  ];
  assert.deepEqual(resourcePaths.sort(), expectedPaths.sort());
  assert.deepEqual(
    info.UIAppFonts.sort(),
    fontPaths.map(fontPath => path.basename(fontPath)).sort(),
  );

  for (const { attributes } of readXmlElements(storyboardPath, 'imageView')) {
    assertFileExists(`${ASSET_CATALOG}/${attributes.image}.imageset`, storyboardPath);
  }
}

export async function checkIosImages(): Promise<void> {
  for (const contentsPath of listFiles(ASSET_CATALOG, /set[\\/]Contents\.json$/)) {
    const { images } = readProjectJson<{
      images: { filename: string; scale: string; size?: string }[];
    }>(contentsPath);
    for (const { filename, scale, size } of images) {
      const imagePath = resolveProjectPath(path.dirname(contentsPath), filename);
      const { width, hasAlpha } = await sharp(imagePath).metadata();
      // Only app icons declare a size.
      if (size !== undefined) {
        assert.equal(
          width,
          parseFloat(size) * parseFloat(scale),
          `${filename} is ${width} px wide`,
        );
        assert(!hasAlpha, `${filename} has an alpha channel`);
      }
    }
  }
}

export function checkIosUsageDescriptions(): void {
  const descriptions = Object.entries(readPlist<object>(INFO_PLIST)).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(descriptions.map(([key]) => key).sort(), USAGE_DESCRIPTION_KEYS);
  descriptions.forEach(([key, text]) => assert(text, `${key} is empty`));
}
