import { formatNumber } from '../../domain/display.js';
import { parseTabAddress, removePrivateKeys } from '../../domain/tabs/tabAddress.js';
import { createGuardedHttpClient } from '../clients/guardedHttp.js';
import { OperatorError } from '../errors/operatorError.js';
import { listFailedPages } from '../importers/tabbycat/pageReports.js';
import { readTab } from '../importers/tabbycat/readTab.js';
import { TabReadError } from '../importers/tabbycat/tabReadError.js';
import { getConfirmedLevel, importTab } from '../services/tabs/importTab.js';
import { printImportResult } from './importReport.js';

async function readOperatorTab(settings, url) {
  const httpClient = createGuardedHttpClient(settings, { isTrustedOrigin: () => true });
  try {
    return await readTab(httpClient, parseTabAddress(url.href));
  } catch (error) {
    if (!(error instanceof TabReadError)) throw error;
    // The caller downloads a URL that is not a tab, which must never request a private key.
    const hasPrivateKey = removePrivateKeys(url.href) !== url.href;
    if (error.reason === 'notTab' && !hasPrivateKey) return null;
    const choiceUrls = (error.choices ?? []).map((choice) => choice.url);
    throw new OperatorError([error.message, ...choiceUrls].join(' '));
  }
}

function describeSpeakerPolicy(confirmedLevel) {
  if (confirmedLevel === 'School') return 'Speakers at School tournaments are never stored.';
  if (confirmedLevel) return null;
  return 'Speakers were not stored. Unless they are school pupils, import again with --level University, Open or Novice.';
}

function printTabResult(tab, result) {
  const failedPages = listFailedPages(tab);
  const notes = [
    `${formatNumber(result.speakerCount)} speakers and ${formatNumber(result.judgeCount)} judges stored.`,
    tab.speakers.length > 0 && describeSpeakerPolicy(getConfirmedLevel(result.tournament)),
    failedPages.length > 0 &&
      `These pages failed, so import again later: ${failedPages.join(', ')}.`,
    !tab.isFinished && 'The tab does not show its final yet.',
  ];
  printImportResult(result.tournament.name, result);
  for (const note of notes.filter(Boolean)) console.log(`  ${note}`);
}

/** Imports the tab that `url` links into and prints a summary. Returns null if the site is no tab. */
export async function importTabUrl({ settings, runTransaction }, url, options) {
  const tab = await readOperatorTab(settings, url);
  if (!tab) return null;

  const { year, format, level, region } = options;
  const result = await runTransaction(async (client) => {
    const importResult = await importTab(client, tab, {
      sourceName: options.source,
      credit: options.credit,
      defaults: { year, region },
      // Four sides prove BP, whereas a two-team format is an estimate that --format overrides.
      corrections: { level, format: tab.format === 'BP' ? undefined : format },
    });
    if (importResult.tournament.year) return importResult;
    throw new OperatorError(`the tab does not say when ${tab.name} was held. Add --year <year>.`);
  });
  printTabResult(tab, result);
  return result;
}
