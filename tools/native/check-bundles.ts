import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { MOBILE_DIRECTORY, runExpo } from '../expo-cli.ts';
import { collectLicenses } from '../licenses/collect-licenses.ts';
import { RELEASE_SETTINGS } from './release-settings.ts';

const PLATFORMS = ['ios', 'android'];

/** Source maps name modules by their path from the repository's root. */
const PRODUCTION_SOURCE_PATTERN = /^\/(apps\/mobile|packages)\//;
const NON_NATIVE_SOURCE_PATTERN = /\/test-support\/|\.(test|web)\.tsx?$/;
const PACKAGE_NAME_PATTERN = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/;
const REQUIRED_SOURCES = [
  '/apps/mobile/index.ts',
  '/apps/mobile/src/platform/polyfills.ts',
  // A release bundle must contain the targets of import(), since it cannot download them.
  '/apps/mobile/src/screens/guide-reader/GuideReaderScreen.tsx',
  '/node_modules/@embrace-io/react-native/lib/src/index.js',
];

async function readBundleSources(bundleDirectory: string): Promise<string[]> {
  const [mapName, ...otherMapNames] = (await readdir(bundleDirectory)).filter((name) =>
    name.endsWith('.map'),
  );
  assert.ok(mapName && otherMapNames.length === 0, `Expected one bundle in ${bundleDirectory}.`);
  const sourceMap = await readFile(path.join(bundleDirectory, mapName), 'utf8');
  return (JSON.parse(sourceMap) as { sources: string[] }).sources;
}

function isForbiddenSource(source: string): boolean {
  const isProjectFile = source.startsWith('/') && !source.includes('/node_modules/');
  return (
    isProjectFile &&
    (!PRODUCTION_SOURCE_PATTERN.test(source) || NON_NATIVE_SOURCE_PATTERN.test(source))
  );
}

function listUncreditedPackages(sources: string[]): string[] {
  const creditedNames = collectLicenses().packages.map(({ name }) => name);
  // A `require.context` source can name an optional package that is not installed.
  const bundledNames = sources
    .filter((source) => !source.includes('?ctx='))
    .flatMap((source) => PACKAGE_NAME_PATTERN.exec(source)?.[1] ?? []);
  return [...new Set(bundledNames)].filter((name) => !creditedNames.includes(name));
}

/** Bundles the production entry for both phones and checks which modules it contains. */
export async function checkBundles(outputDirectory: string): Promise<void> {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  await runExpo({ directory: MOBILE_DIRECTORY, env: RELEASE_SETTINGS }, [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory, '--source-maps'],
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ]);

  for (const platform of PLATFORMS) {
    const sources = await readBundleSources(
      path.join(outputDirectory, '_expo/static/js', platform),
    );
    const missingSources = REQUIRED_SOURCES.filter((source) => !sources.includes(source));
    assert.deepEqual(
      { platform, missingSources, forbiddenSources: sources.filter(isForbiddenSource) },
      { platform, missingSources: [], forbiddenSources: [] },
    );
    assert.deepEqual(
      { uncreditedPackages: listUncreditedPackages(sources) },
      { uncreditedPackages: [] },
    );
  }
}
