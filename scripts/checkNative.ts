// Checks the native projects as far as is possible without Xcode or the Android SDK.
import {
  checkAndroidIdentity,
  checkAndroidResources,
  checkAndroidSigning,
} from './native/androidProject';
import { checkAssetReferences } from './native/assetReferences';
import { checkAutolinking, checkCodegen } from './native/autolinking';
import {
  checkIosIdentity,
  checkIosImages,
  checkIosResources,
  checkIosUsageDescriptions,
} from './native/iosProject';
import {
  checkBackupsDisabled,
  checkNoNetworkCalls,
  checkNoNetworkSdks,
  checkPrivacyManifest,
  checkReleasePermissions,
} from './native/privacy';

const CHECKS: Record<string, () => void | Promise<void>> = {
  'Android autolinking links every native dependency': () => checkAutolinking('android'),
  'Android codegen generates every library spec': () => checkCodegen('android'),
  'Android application id and component name are consistent': checkAndroidIdentity,
  'Android XML is well-formed and its resources exist': checkAndroidResources,
  'Android release signing never uses the debug key': checkAndroidSigning,
  'iOS autolinking links every native dependency': () => checkAutolinking('ios'),
  'iOS codegen generates every library spec': () => checkCodegen('ios'),
  'iOS bundle id, version and module name are consistent': checkIosIdentity,
  'iOS target copies every font, sound and manifest': checkIosResources,
  'iOS icons exist at their declared sizes': checkIosImages,
  'iOS usage descriptions cover camera, motion and photos': checkIosUsageDescriptions,
  'Fonts and sounds named in src/ exist': checkAssetReferences,
  'Android release requests only camera and vibration': checkReleasePermissions,
  'Android backups and device transfer are off': checkBackupsDisabled,
  'iOS privacy manifest declares no tracking or collection': checkPrivacyManifest,
  'src/ makes no network call': checkNoNetworkCalls,
  'No linked library depends on a known network or analytics SDK': checkNoNetworkSdks,
};

async function runChecks(): Promise<void> {
  for (const [description, runCheck] of Object.entries(CHECKS)) {
    try {
      await runCheck();
      console.log(`pass  ${description}`);
    } catch (error) {
      console.error(`FAIL  ${description}\n${error}`);
      process.exitCode = 1;
    }
  }
}

runChecks();
