import { InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { REPORT_REASON_LABELS, SIDE_LABELS } from '../../domain/ai/options.js';
import { formatCount } from '../../domain/display.js';
import { OperatorError } from '../errors/operatorError.js';
import { cleanLine } from '../importers/records/text.js';
import { deleteArgumentSet } from '../models/ai/argumentSets.js';
import { deleteReports, listReports } from '../models/ai/reports.js';
import { createCommandAction } from './commandAction.js';

const OUTPUT_ID_DESCRIPTION = 'the id that ai-reports prints';

function parseOutputId(text) {
  if (!z.uuid().safeParse(text).success) throw new InvalidArgumentError('id must be a UUID.');
  return text;
}

function formatReport({ outputId, output, reason, note, createdAt }) {
  const kind = output.side ? `${SIDE_LABELS[output.side]} arguments` : 'Generated motion';
  const argumentLines = (output.arguments ?? []).map(
    ({ title, mechanism, impact }, index) => `${index + 1}. ${title}: ${mechanism} ${impact}`,
  );
  const details = [
    `Reported: ${createdAt.toISOString()}`,
    `Reason: ${REPORT_REASON_LABELS[reason]}`,
    note && `Note: ${note}`,
    `Motion: ${output.motionText}`,
    output.infoslide && `Infoslide: ${output.infoslide}`,
    ...argumentLines,
  ];
  const detailLines = details.filter(Boolean).map((line) => `  ${cleanLine(line)}`);
  return [`${kind} ${outputId}`, ...detailLines, ''].join('\n');
}

async function printReports({ pool }) {
  const reports = await listReports(pool);
  for (const report of reports) console.log(formatReport(report));
  console.log(`${formatCount(reports.length, 'open report')}.`);
}

async function dropArguments({ pool }, setId) {
  if (!(await deleteArgumentSet(pool, setId))) {
    throw new OperatorError(`No cached argument set has the id ${setId}.`);
  }
  const reportCount = await deleteReports(pool, setId);
  console.log(`Dropped the argument set and closed ${formatCount(reportCount, 'report')}.`);
}

async function closeReports({ pool }, outputId) {
  const reportCount = await deleteReports(pool, outputId);
  if (reportCount === 0) throw new OperatorError(`No report is about the id ${outputId}.`);
  console.log(`Closed ${formatCount(reportCount, 'report')}.`);
}

export function registerAiCommands(adminCommand) {
  adminCommand
    .command('ai-reports')
    .description("list users' open reports of AI output")
    .action(createCommandAction(printReports));
  adminCommand
    .command('drop-arguments')
    .description('drop a cached argument set and close its reports')
    .argument('<id>', OUTPUT_ID_DESCRIPTION, parseOutputId)
    .action(createCommandAction(dropArguments));
  adminCommand
    .command('close-ai-reports')
    .description('close the reports of an argument set or a generated motion, and keep it')
    .argument('<id>', OUTPUT_ID_DESCRIPTION, parseOutputId)
    .action(createCommandAction(closeReports));
}
