import { writeFileSync } from 'node:fs';
import { collectLicenses, LICENSES_PATH } from './collect-licenses.ts';

const licenses = collectLicenses();
writeFileSync(LICENSES_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
console.log(`Wrote the licences of ${licenses.packages.length} packages to ${LICENSES_PATH}.`);
