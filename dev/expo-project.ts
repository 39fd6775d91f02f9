import { cp } from 'node:fs/promises';
import path from 'node:path';
import { MOBILE_DIRECTORY, type ExpoProject } from '../tools/expo-cli.ts';

const PUBLIC_DIRECTORY = '.cache/public';

/** Copies in the app's HTML template and manifest, which Expo reads only from inside a project. */
export async function prepareDevProject(env?: ExpoProject['env']): Promise<ExpoProject> {
  const directory = import.meta.dirname;
  await cp(path.join(MOBILE_DIRECTORY, 'public'), path.join(directory, PUBLIC_DIRECTORY), {
    recursive: true,
  });
  return { directory, env: { ...env, EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY } };
}
