import { parseArgs } from 'node:util';
import { runSeeds } from './run-seed.ts';

const USAGE =
  'Usage: npm run simulate -- [--seeds N] [--from S], with whole numbers N >= 1, S >= 0';

function parseOptions(): { firstSeed: number; seedCount: number } | undefined {
  try {
    const { values } = parseArgs({
      options: {
        seeds: { type: 'string', default: '200' },
        from: { type: 'string', default: '1' },
      },
    });
    const isValid = /^[1-9]\d{0,8}$/.test(values.seeds) && /^\d{1,15}$/.test(values.from);
    return isValid
      ? { firstSeed: Number(values.from), seedCount: Number(values.seeds) }
      : undefined;
  } catch {
    return undefined;
  }
}

const options = parseOptions();
if (!options) {
  console.error(USAGE);
  process.exit(2);
}

const { firstSeed, seedCount } = options;
const eventCounts = await runSeeds(firstSeed, seedCount);
const { compare } = new Intl.Collator('en', { numeric: true });
for (const name of Object.keys(eventCounts).sort(compare)) {
  console.log(`${String(eventCounts[name]).padStart(9)}  ${name}`);
}
console.log(`Seeds ${firstSeed} to ${firstSeed + seedCount - 1} passed.`);
