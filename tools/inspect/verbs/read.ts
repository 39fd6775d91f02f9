import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { IMPORT_LIMITS, isAnswered, reviewImport } from '@village-planner/catalog/material-lists';
import { readListFile, type FileRefusal } from '../../material-lists/read-list-file.ts';
import type { Verb } from '../verb.ts';

const REFUSAL_MESSAGES: Record<FileRefusal, string> = {
  tooLarge: 'The file is over 5 MB. Check that it is the material list, or split it.',
  tooManyRows: `The list has more than ${IMPORT_LIMITS.rows} rows. Split it.`,
  schematic:
    'The file is a schematic, not a material list. In Litematica, open Material List and choose "Write to file".',
  workbook: 'The file is a spreadsheet workbook. Save it as CSV UTF-8.',
  notText: 'The file is not UTF-8 text. Save it as UTF-8 text or CSV UTF-8.',
  invalidJson:
    'The file is not valid JSON: it is cut short, or has a comment or a stray comma. Export it again.',
  unknownJson: 'The JSON has no "items" or "Materials" array. Export the list from Litematica.',
  noRows: 'The list is empty: no row has an item and an amount, as in "64 stone".',
  otherLanguage:
    'The names are in a language that the reader lacks. Switch the game to English, or export JSON.',
};

export const verb: Verb = {
  usage: 'read FILE [--ignore-placed] [--ignore-inventory] [--answer QUESTION=OPTION]...',
  options: {
    'ignore-placed': { type: 'boolean' },
    'ignore-inventory': { type: 'boolean' },
    answer: { type: 'string', multiple: true },
  },
  async run({ positionals: [filePath], options, scope }) {
    if (filePath === undefined) throw new Error(`Usage: ${verb.usage}`);
    const answers = Object.fromEntries(
      [options.answer ?? []]
        .flat()
        .map(String)
        .map((answer) => {
          const separatorIndex = answer.lastIndexOf('=');
          return [answer.slice(0, separatorIndex), answer.slice(separatorIndex + 1)];
        }),
    );
    const list = await readListFile(filePath, scope, answers);
    if (typeof list === 'string') throw new Error(REFUSAL_MESSAGES[list]);
    const { rows, lines } = reviewImport(list.rows, loadItemCatalog(), {
      countsPlaced: !options['ignore-placed'],
      countsInventory: !options['ignore-inventory'],
    });
    const questions = list.questions.filter((question) => !isAnswered(question, answers));
    return {
      rows: lines.map(({ itemId, target, have }) => ({ id: itemId, target, have })),
      unmatched: rows.filter(({ status }) => status !== 'ready').map(({ row }) => row.text),
      ...(questions.length > 0 && { questions }),
    };
  },
};
