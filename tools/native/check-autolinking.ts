import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { MOBILE_DIRECTORY, resolveExpoBinary } from '../expo-cli.ts';

/** WatermelonDB and simdjson are absent: their native code does not build with this React Native. */
const EXPECTED_NATIVE_MODULES = [
  '@embrace-io/react-native',
  '@react-native-community/netinfo',
  'expo',
  'react-native-gesture-handler',
  'react-native-localize',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];

const REQUIRED_EXPO_MODULES = {
  ios: ['expo-sqlite', 'expo-crypto', 'expo-secure-store', 'expo-apple-authentication'],
  android: ['expo-sqlite', 'expo-crypto', 'expo-secure-store', 'expo-web-browser'],
};

async function runAutolinking(command: string, platform: string): Promise<unknown> {
  const binaryPath = resolveExpoBinary(MOBILE_DIRECTORY, 'autolinking');
  const args = [binaryPath, command, '--platform', platform, '--json'];
  const { stdout } = await promisify(execFile)(process.execPath, args, { cwd: MOBILE_DIRECTORY });
  return JSON.parse(stdout);
}

export async function checkAutolinking(): Promise<void> {
  for (const [platform, requiredModules] of Object.entries(REQUIRED_EXPO_MODULES)) {
    const { dependencies } = (await runAutolinking('react-native-config', platform)) as {
      dependencies: object;
    };
    assert.deepEqual(Object.keys(dependencies).sort(), EXPECTED_NATIVE_MODULES);

    const { modules } = (await runAutolinking('resolve', platform)) as {
      modules: { packageName: string }[];
    };
    const linkedModules = modules.map(({ packageName }) => packageName);
    for (const name of requiredModules) {
      assert.ok(linkedModules.includes(name), `${name} is not linked on ${platform}.`);
    }
  }
}
