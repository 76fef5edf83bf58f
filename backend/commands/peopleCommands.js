import { InvalidArgumentError } from 'commander';
import { formatTournamentTitle } from '../../domain/motionText.js';
import { NUMERIC_ID } from '../../domain/numbers.js';
import { cleanLine } from '../importers/records/text.js';
import { runInTransaction } from '../models/database.js';
import { mergePeople, splitPerson } from '../services/people/editPeople.js';
import { getPersonStats, searchPeople } from '../services/people/readPeople.js';
import { createCommandAction } from './commandAction.js';

function parseId(text) {
  if (!NUMERIC_ID.test(text)) {
    throw new InvalidArgumentError('Find the id with: npm run admin -- people <name>');
  }
  return text;
}

function collectIds(text, ids = []) {
  return [...ids, parseId(text)];
}

async function printRecord(pool, personId) {
  const { person, appearances } = await getPersonStats(pool, personId);
  console.log(
    cleanLine(`Person ${person.id}: ${person.name} (${person.institution || 'no institution'})`),
  );
  for (const { tournamentId, tournamentName, year, team, role } of appearances) {
    const description = `${formatTournamentTitle(tournamentName, year)}, ${team ?? role}`;
    console.log(`  tournament ${tournamentId}: ${cleanLine(description)}`);
  }
}

async function printPeople({ pool }, name) {
  const { items, total } = await searchPeople(pool, { q: name });
  for (const { id } of items) await printRecord(pool, id);
  if (total === 0) console.log('No person has that name.');
  if (total > items.length) console.log('More people match. Give the full name.');
}

async function runMergePeople({ pool }, personId, duplicateId) {
  const mergedId = await runInTransaction(pool, (client) =>
    mergePeople(client, personId, duplicateId),
  );
  await printRecord(pool, mergedId);
}

async function runSplitPerson({ pool }, personId, tournamentIds) {
  const newPersonId = await runInTransaction(pool, (client) =>
    splitPerson(client, personId, tournamentIds),
  );
  await printRecord(pool, personId);
  await printRecord(pool, newPersonId);
}

export function registerPeopleCommands(adminCommand) {
  adminCommand
    .command('people')
    .description('find people, with their ids and tournaments')
    .argument('<name>', 'a name or a part of one')
    .action(createCommandAction(printPeople));
  adminCommand
    .command('merge-people')
    .description('merge two records of one person')
    .argument('<id>', 'the record to keep', parseId)
    .argument('<duplicate-id>', 'the record to move into it', parseId)
    .action(createCommandAction(runMergePeople));
  adminCommand
    .command('split-person')
    .description("move some of a record's tournaments to a new record")
    .argument('<id>', 'the record to split', parseId)
    .argument('<tournament-id...>', 'the tournaments of the other person', collectIds)
    .action(createCommandAction(runSplitPerson));
}
