import { InvalidArgumentError, Option } from 'commander';
import { formatNumber } from '../../domain/display.js';
import { NUMERIC_ID } from '../../domain/numbers.js';
import { OperatorError } from '../errors/operatorError.js';
import { extractTournamentWords } from '../importers/records/tournamentNames.js';
import { runInTransaction } from '../models/database.js';
import { runWithRollback } from '../models/library/dryRun.js';
import { listSources } from '../models/library/sources.js';
import { findTournamentsByWords } from '../models/library/tournaments.js';
import { correctTournament } from '../services/import/correctTournament.js';
import { removeSource } from '../services/import/removeSource.js';
import { createCommandAction } from './commandAction.js';
import { addTournamentOptions, parseNameOption } from './tournamentOptions.js';

const MAX_LISTED_TOURNAMENTS = 100;

function parseTournamentId(text) {
  if (!NUMERIC_ID.test(text)) {
    throw new InvalidArgumentError('Find the id with: npm run admin -- tournaments <name>');
  }
  return text;
}

function formatTournament({ id, name, year, format, level, region }) {
  const details = [year ?? 'no year', format, level ?? 'no level', region ?? 'no region'];
  return `${id.padStart(6)}  ${name} (${details.join(', ')})`;
}

async function printSources({ pool }) {
  console.log('  Motions  Only here  Source');
  for (const { name, credit, motionCount, exclusiveCount } of await listSources(pool)) {
    const counts = [motionCount, exclusiveCount].map((count) => formatNumber(count).padStart(9));
    console.log([...counts, credit ? `${name} (credit: ${credit})` : name].join('  '));
  }
}

async function runRemoveSource({ pool }, sourceName, { dryRun }) {
  const runTransaction = dryRun ? runWithRollback : runInTransaction;
  const { motionCount, tournamentCount } = await runTransaction(pool, (client) =>
    removeSource(client, sourceName),
  );
  const counts = `motions: ${formatNumber(motionCount)}, tournaments: ${formatNumber(tournamentCount)}`;
  console.log(
    `${dryRun ? 'Would remove' : 'Removed'} "${sourceName}" and what only it supplied (${counts}).`,
  );
}

async function printTournaments({ pool }, text) {
  const words = extractTournamentWords(text);
  const tournaments = await findTournamentsByWords(pool, words, MAX_LISTED_TOURNAMENTS);
  console.log(
    tournaments.map(formatTournament).join('\n') || 'No tournament has that in its name.',
  );
}

async function runCorrectTournament({ pool }, tournamentId, { unknown = [], ...values }) {
  const conflictingField = unknown.find((field) => field in values);
  if (conflictingField) {
    throw new OperatorError(
      `Give --${conflictingField} or --unknown ${conflictingField}, not both.`,
    );
  }
  const corrections = { ...values, ...Object.fromEntries(unknown.map((field) => [field, null])) };
  if (Object.keys(corrections).length === 0) {
    throw new OperatorError(
      'Give at least one of --name, --year, --format, --level, --region or --unknown.',
    );
  }
  const tournament = await runInTransaction(pool, (client) =>
    correctTournament(client, tournamentId, corrections),
  );
  if (!tournament) throw new OperatorError(`There is no tournament with the id ${tournamentId}.`);
  console.log(formatTournament(tournament));
}

export function registerLibraryCommands(adminCommand) {
  adminCommand
    .command('sources')
    .description("list the library's sources")
    .action(createCommandAction(printSources));
  adminCommand
    .command('remove-source')
    .description('remove a source and what only it supplied')
    .argument('<name>', 'the name that "sources" shows')
    .option('--dry-run', 'report what would be removed, and change nothing')
    .action(createCommandAction(runRemoveSource));
  adminCommand
    .command('tournaments')
    .description('find tournaments and their ids')
    .argument('<name>', 'a part of the name')
    .action(createCommandAction(printTournaments));

  const correctCommand = adminCommand
    .command('correct-tournament')
    .description("correct a tournament's details; the level School also deletes its speakers")
    .argument('<id>', 'the id that "tournaments" shows', parseTournamentId)
    .option('--name <name>', 'the name to show', parseNameOption);
  addTournamentOptions(correctCommand)
    .addOption(
      new Option('--unknown <field...>', 'fields to clear').choices(['year', 'level', 'region']),
    )
    .action(createCommandAction(runCorrectTournament));
}
