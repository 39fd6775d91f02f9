import assert from 'node:assert/strict';
import { access, cp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { MOBILE_DIRECTORY, runExpo } from '../expo-cli.ts';
import { RELEASE_SETTINGS } from './release-settings.ts';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

const EXPECTED_CONTENTS: Record<string, RegExp[]> = {
  'ios/VillagePlanner/Info.plist': [/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/],
  'ios/VillagePlanner/PrivacyInfo.xcprivacy': [
    /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    /NSPrivacyAccessedAPICategoryUserDefaults/,
    /NSPrivacyCollectedDataTypeCrashData/,
    /NSPrivacyCollectedDataTypeCoarseLocation/,
    /NSPrivacyCollectedDataTypeProductInteraction/,
  ],
  'ios/VillagePlanner/AppDelegate.swift': [/EmbraceInitializer\.start\(\)/],
  'ios/VillagePlanner/EmbraceInitializer.swift': [
    /appId: "iosid"/,
    /captureServices: \[\]/,
    /monitoring-allowed"\s+guard FileManager/,
  ],
  'android/gradle.properties': [/^android\.minSdkVersion=26$/m],
  'android/app/src/main/java/com/example/planner/MainApplication.kt': [
    /"monitoring-allowed"\)\.exists\(\)\) Embrace\.start\(this\)/,
  ],
  'android/app/src/main/AndroidManifest.xml': [
    /<intent-filter[^>]* android:autoVerify="true"/,
    /android:scheme="https" android:host="planner\.example" android:pathPrefix="\/join\/"/,
  ],
  'android/app/build.gradle': [
    /io\.embrace\.gradle/,
    /okhttpEnabled\.set\(false\)/,
    /onClickEnabled\.set\(false\)/,
  ],
  'android/app/src/main/embrace-config.json': [
    /"app_id": "andid"/,
    /"enable_automatic_activity_capture": false/,
    /"enable_huc_lite_instrumentation": false/,
  ],
  'android/app/src/main/res/xml/locale_config.xml': [/"en"/, /"es"/],
};

/** Generates the native projects of a copy of the app. Introspection skips plugins that write files. */
export async function checkNativeProjects(outputDirectory: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(MOBILE_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  const env = { ...RELEASE_SETTINGS, EXPO_NO_GIT_STATUS: '1' };
  await runExpo({ directory: outputDirectory, env }, ['prebuild', '--no-install']);
  const readOutput = (filePath: string) => readFile(path.join(outputDirectory, filePath), 'utf8');

  for (const [filePath, patterns] of Object.entries(EXPECTED_CONTENTS)) {
    const contents = await readOutput(filePath);
    for (const pattern of patterns)
      assert.match(contents, pattern, `${filePath} lacks ${pattern}.`);
  }

  const xcodeProject = await readOutput('ios/VillagePlanner.xcodeproj/project.pbxproj');
  const uploadScriptPath = /\$\{SRCROOT\}\/(\S+\/run\.sh)/.exec(xcodeProject)?.[1];
  assert.ok(uploadScriptPath, "The Xcode project lacks Embrace's symbol upload phase.");
  await access(path.join(outputDirectory, 'ios', uploadScriptPath));
}
