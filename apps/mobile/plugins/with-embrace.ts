import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import {
  IOSConfig,
  withAppBuildGradle,
  withMainApplication,
  withPlugins,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

interface EmbraceSettings {
  iOSAppId: string;
  androidAppId: string;
  apiToken: string;
}

interface XcodeObjects {
  hash: {
    project: { objects: { PBXShellScriptBuildPhase: Record<string, ScriptPhase | string> } };
  };
}

interface ScriptPhase {
  shellScript: string;
}

const EMBRACE_PACKAGE = '@embrace-io/react-native';
/** src/platform/monitoring/start-monitor.ts creates this file when the player allows reports. */
const CONSENT_FILE_NAME = 'monitoring-allowed';
const ANDROID_START_CALL = 'Embrace.start(this)';

const ANDROID_SDK_CONFIG = {
  view_config: { enable_automatic_activity_capture: false },
  taps: { capture_coordinates: false },
  webview: { enable: false },
  networking: { enable_huc_lite_instrumentation: false, disabled_url_patterns: ['.*'] },
};

/** The Gradle plugin injects the capture of taps and requests into the app's bytecode. */
const GRADLE_CONFIG = `
embrace {
    bytecodeInstrumentation {
        okhttpEnabled.set(false)
        onClickEnabled.set(false)
        onLongClickEnabled.set(false)
        webviewOnPageStartedEnabled.set(false)
    }
}
`;

function formatIosInitializer(appId: string): string {
  return `import EmbraceIO
import Foundation

@objcMembers class EmbraceInitializer: NSObject {
  static func start() {
    let consentPath = NSHomeDirectory() + "/Documents/${CONSENT_FILE_NAME}"
    guard FileManager.default.fileExists(atPath: consentPath) else { return }
    // The default capture services record URLs, taps and views.
    let options = Embrace.Options(
      appId: "${appId}",
      platform: .reactNative,
      captureServices: [],
      crashReporter: KSCrashReporter()
    )
    _ = try? Embrace.setup(options: options).start()
  }
}
`;
}

const withoutAndroidCapture: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(GRADLE_CONFIG)) mod.modResults.contents += GRADLE_CONFIG;
    return mod;
  });

const withAndroidConsentCheck: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    const guardedCall = `if (java.io.File(filesDir, "${CONSENT_FILE_NAME}").exists()) ${ANDROID_START_CALL}`;
    const { contents } = mod.modResults;
    if (!contents.includes(guardedCall)) {
      mod.modResults.contents = contents.replace(ANDROID_START_CALL, guardedCall);
    }
    return mod;
  });

const withIosInitializer: ConfigPlugin<EmbraceSettings> = (config, { iOSAppId }) =>
  withXcodeProject(config, async (mod) => {
    const sourceDirectory = IOSConfig.Paths.getSourceRoot(mod.modRequest.projectRoot);
    const initializerPath = path.join(sourceDirectory, 'EmbraceInitializer.swift');
    await writeFile(initializerPath, formatIosInitializer(iOSAppId));
    return mod;
  });

/** Embrace's upload phase expects the package in the app's node_modules, but npm hoists it. */
const withHoistedUploadScript: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const iosDirectory = mod.modRequest.platformProjectRoot;
    const manifestPath = createRequire(iosDirectory).resolve(`${EMBRACE_PACKAGE}/package.json`);
    const packagePath = path.relative(iosDirectory, path.dirname(manifestPath));
    const { objects } = (mod.modResults as XcodeObjects).hash.project;
    for (const phase of Object.values(objects.PBXShellScriptBuildPhase)) {
      if (typeof phase === 'string') continue;
      phase.shellScript = phase.shellScript.replace(
        `\${SRCROOT}/../node_modules/${EMBRACE_PACKAGE}`,
        `\${SRCROOT}/${packagePath}`,
      );
    }
    return mod;
  });

/**
 * Embrace's own plugin, with automatic capture off and no start without consent. Mods run in
 * reverse order, so it is last.
 */
const withEmbrace: ConfigPlugin<EmbraceSettings> = (config, settings) =>
  withPlugins(config, [
    withoutAndroidCapture,
    withAndroidConsentCheck,
    [withIosInitializer, settings],
    withHoistedUploadScript,
    [`${EMBRACE_PACKAGE}/lib/app.plugin.js`, { ...settings, androidSDKConfig: ANDROID_SDK_CONFIG }],
  ]);

export default withEmbrace;
