import { createPhraseIndex, findPhraseValues } from './phraseIndex.js';

const BP_CHAMPIONSHIPS = `WUDC, World Universities, CMUDE, EUDC, Euros, European Universities,
  NAUDC, USUDC, PAUDC, ABP`;
const THREE_ON_THREE_CHAMPIONSHIPS =
  'Australs, Australasian Intervarsity, UADC, United Asians, All Asians';
const WORLD_SCHOOLS = 'WSDC, WSD, World Schools, ESDC';
const INTERVARSITY = 'IV, intervarsity, varsity';

const PHRASES_BY_MARKER = {
  britishParliamentary: `BP, BPD, British Parliamentary, ${BP_CHAMPIONSHIPS}`,
  asiansAustrals: `AP, APD, Asian Parliamentary, 3v3, 3 on 3, ASDC,
    ${THREE_ON_THREE_CHAMPIONSHIPS}`,
  worldSchools: `WS, ${WORLD_SCHOOLS}`,
  canadianParliamentary: 'CP, Canadian Parliamentary',
  otherFormat: `APDA, NPDA, American Parliamentary, Public Forum, Lincoln Douglas, Karl Popper,
    OPD, Irish Times`,
  school: `school, highschool, interschool, schoolboys, schoolgirls, HS, secondary, junior, ASDC,
    ${WORLD_SCHOOLS}`,
  novice: `novice, rookie, fresher, freshman, newcomer, beginner, first year, pro am, proam`,
  open: 'open',
  intervarsity: INTERVARSITY,
  university: `university, ${INTERVARSITY}, intercollegiate, collegiate, law school,
    business school, medical school, school of, ${BP_CHAMPIONSHIPS},
    ${THREE_ON_THREE_CHAMPIONSHIPS}`,
  warmUp: 'pre, mini, mock, prep, warm up, practice, trials, selection, qualifier',
};

const MARKER_INDEX = createPhraseIndex(Object.entries(PHRASES_BY_MARKER));

/** Returns the Set of PHRASES_BY_MARKER keys whose phrases occur in a tournament's `title`. */
export function findNameMarkers(title) {
  // As a term, "Worlds" loses its plural and would match every name that contains "World".
  const unambiguousTitle = title.replace(/\bworlds\b(?! school)/gi, 'WUDC');
  return new Set(findPhraseValues(MARKER_INDEX, unambiguousTitle));
}
