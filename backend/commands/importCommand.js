import { InvalidArgumentError } from 'commander';
import { MOTION_FIELDS } from '../importers/motions/motionColumns.js';
import { VIDEO_FIELDS } from '../importers/videos/videoColumns.js';
import { runInTransaction } from '../models/database.js';
import { runWithRollback } from '../models/library/dryRun.js';
import { createCommandAction } from './commandAction.js';
import { importInputs } from './importInputs.js';
import { printImportTotal } from './importReport.js';
import { addTournamentOptions, parseNameOption } from './tournamentOptions.js';

const COLUMN_FIELDS = [...MOTION_FIELDS, ...VIDEO_FIELDS];

function parseColumnOption(text, columns) {
  const [, name, header] = text.match(/^(\w+)=(.+)$/) ?? [];
  const field = name?.toLowerCase();
  if (!COLUMN_FIELDS.includes(field)) {
    throw new InvalidArgumentError(
      `Expected <field>=<header>, with one of ${COLUMN_FIELDS.join(', ')}.`,
    );
  }
  return { ...columns, [field]: header };
}

// A dry run shares one transaction, so that each file's counts allow for the files before it.
function importWithRollback(context, inputs, options) {
  return runWithRollback(context.pool, (client) =>
    importInputs({ ...context, runTransaction: (callback) => callback(client) }, inputs, options),
  );
}

function importWithCommit(context, inputs, options) {
  const runTransaction = (callback) => runInTransaction(context.pool, callback);
  return importInputs({ ...context, runTransaction }, inputs, options);
}

async function runImport(context, inputs, options) {
  const results = options.dryRun
    ? await importWithRollback(context, inputs, options)
    : await importWithCommit(context, inputs, options);
  if (results.length > 1) printImportTotal(results);
  if (options.dryRun) console.log('Dry run: nothing was changed.');
}

export function registerImportCommand(program) {
  const command = program
    .command('import')
    .description('add motions or videos to the library; the options fill what an input lacks')
    .argument('<input...>', 'files, directories, or URLs of files or tabs')
    .option('--tournament <name>', 'the tournament of rows that name none', parseNameOption);
  addTournamentOptions(command)
    .option(
      '--column <field=header>',
      'read a field from this column; repeatable',
      parseColumnOption,
    )
    .option('--source <name>', "the source's name, instead of each file's", parseNameOption)
    .option('--credit <text>', 'whom the app credits for the source', parseNameOption)
    .option('--dry-run', 'report what would be imported, and change nothing')
    .action(createCommandAction(runImport));
}
