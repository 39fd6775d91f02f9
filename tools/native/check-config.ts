import assert from 'node:assert/strict';
import { MOBILE_DIRECTORY, runExpo } from '../expo-cli.ts';
import { RELEASE_SETTINGS } from './release-settings.ts';

interface ManifestElement {
  $: Record<string, string>;
}

interface IntrospectedConfig {
  plugins: unknown[];
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
      android: {
        manifest: { manifest: ManifestElement & { 'uses-permission': ManifestElement[] } };
      };
    };
  };
}

/** Checks the config as the EAS CLI reads it: without the secret, and so without Embrace's plugin. */
export async function checkIntrospectedConfig(): Promise<void> {
  const env = { ...RELEASE_SETTINGS, EMBRACE_API_TOKEN: '' };
  const args = ['config', '--type', 'introspect', '--json'];
  const output = await runExpo({ directory: MOBILE_DIRECTORY, env }, args);
  const config = JSON.parse(output) as IntrospectedConfig;
  assert.doesNotMatch(JSON.stringify(config.plugins), /embrace/);

  const { infoPlist, entitlements } = config._internal.modResults.ios;
  const permissionPrompts = Object.keys(infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(permissionPrompts, []);
  assert.deepEqual(entitlements, {
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.associated-domains': ['applinks:planner.example'],
  });
  assert.deepEqual(infoPlist.CFBundleLocalizations, ['en', 'es']);
  assert.deepEqual(infoPlist.CFBundleURLTypes, [
    { CFBundleURLSchemes: ['villageplanner', env.APP_IDENTIFIER] },
  ]);
  assert.equal(infoPlist.UIUserInterfaceStyle, 'Automatic');

  const { manifest } = config._internal.modResults.android.manifest;
  const requestedPermissions = manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']);
  assert.deepEqual(requestedPermissions, [
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
  assert.equal(manifest.$.package, env.APP_IDENTIFIER);
  assert.match(JSON.stringify(manifest), /"android:scheme":"villageplanner"/);
}
