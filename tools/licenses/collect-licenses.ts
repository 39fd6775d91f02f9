import { readdirSync, readFileSync, realpathSync } from 'node:fs';
import { findPackageJSON } from 'node:module';
import path from 'node:path';
import { MOBILE_DIRECTORY } from '../expo-cli.ts';

export const LICENSES_PATH = path.join(
  MOBILE_DIRECTORY,
  'src/screens/licenses/package-licenses.json',
);

/** Expo and React Native depend on their own build tools, whose dependencies reach no bundle. */
const UNSHIPPED_PACKAGE_PATTERNS = [
  /^@types\//,
  // WatermelonDB's native part is not linked.
  /^@nozbe\/(simdjson|sqlite)$/,
  /^(@babel\/(?!runtime)|babel-|hermes-|metro-(?!runtime))/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro$|metro-config|plist|require-utils|schema)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)/,
  /^(commander|expo-build-properties|expo-modules-(autolinking|cli)|flow-parser|glob|tinyglobby|xcode|yargs)$/,
];

/** The bundler adds its module loader and polyfills from these, without an import. */
const INJECTED_PACKAGE_NAMES = ['@expo/cli', '@react-native/js-polyfills'];

interface Manifest {
  name: string;
  license?: string | { type: string };
  dependencies?: Record<string, string>;
}

function readManifest(manifestPath: string): Manifest {
  return JSON.parse(readFileSync(manifestPath, 'utf8')) as Manifest;
}

function findManifest(name: string, dependentPath: string): string {
  const manifestPath = findPackageJSON(`${name}/package.json`, dependentPath);
  if (!manifestPath) throw new Error(`${name}, required by ${dependentPath}, is missing.`);
  return realpathSync(manifestPath);
}

/** The paths of the manifests of the app's direct and indirect dependencies. */
function listManifestPaths(): string[] {
  const appManifestPath = path.join(MOBILE_DIRECTORY, 'package.json');
  const manifestPaths = new Set([appManifestPath]);
  // A Set's iterator also visits the entries that the loop adds.
  for (const manifestPath of manifestPaths) {
    for (const name of Object.keys(readManifest(manifestPath).dependencies ?? {})) {
      if (UNSHIPPED_PACKAGE_PATTERNS.some((pattern) => pattern.test(name))) continue;
      manifestPaths.add(findManifest(name, manifestPath));
    }
  }
  const expoManifestPath = findManifest('expo', appManifestPath);
  for (const name of INJECTED_PACKAGE_NAMES)
    manifestPaths.add(findManifest(name, expoManifestPath));
  return [...manifestPaths].filter((manifestPath) => manifestPath.includes('node_modules'));
}

/** Joins the lines of each paragraph, so that the text wraps at a phone's width. */
function readLicenseText(directory: string): string {
  return readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName))
    .flatMap((fileName) => readFileSync(path.join(directory, fileName), 'utf8').split(/\n\s*\n/))
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{10,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n\n');
}

export function collectLicenses() {
  const pathsByName = new Map(listManifestPaths().map((file) => [readManifest(file).name, file]));
  const texts: string[] = [];
  const packages = [...pathsByName]
    .sort(([leftName], [rightName]) => (leftName < rightName ? -1 : 1))
    .map(([name, manifestPath]) => {
      const { license: declaration = '' } = readManifest(manifestPath);
      const license = typeof declaration === 'string' ? declaration : declaration.type;
      const text = readLicenseText(path.dirname(manifestPath)) || license;
      if (!texts.includes(text)) texts.push(text);
      return { name, license, textIndex: texts.indexOf(text) };
    });
  return { packages, texts };
}
