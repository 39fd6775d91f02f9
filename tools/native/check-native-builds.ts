import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { MOBILE_DIRECTORY } from '../expo-cli.ts';
import { checkAutolinking } from './check-autolinking.ts';
import { checkBundles } from './check-bundles.ts';
import { checkIntrospectedConfig } from './check-config.ts';
import { checkNativeProjects } from './check-native-projects.ts';

const CHECKS: Record<string, (outputDirectory: string) => Promise<void>> = {
  'introspected config': checkIntrospectedConfig,
  autolinking: checkAutolinking,
  'generated native projects': checkNativeProjects,
  'iOS and Android bundles': checkBundles,
};

// Inside the app, so that a copy of the project resolves the same packages.
const cacheDirectory = path.join(MOBILE_DIRECTORY, '.cache');
await mkdir(cacheDirectory, { recursive: true });

for (const [name, runCheck] of Object.entries(CHECKS)) {
  const outputDirectory = await mkdtemp(path.join(cacheDirectory, 'native-'));
  try {
    await runCheck(outputDirectory);
    console.log(`Passed: ${name}`);
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
