import path from 'node:path';
import { MOBILE_DIRECTORY } from '../expo-cli.ts';
import { buildWebApp } from './build-web-app.ts';

const outputDirectory = path.join(MOBILE_DIRECTORY, 'dist');

console.log('Exporting the web app. The first export takes a few minutes.');
await buildWebApp({ directory: MOBILE_DIRECTORY }, outputDirectory);
console.log(`Wrote ${outputDirectory}. "npm start" serves it.`);
