import { findNameMarkers } from './nameMarkers.js';
import { findRegion } from './places.js';
import { inferFormat } from './tournamentFormat.js';

// The first marker found applies: a "Schools Open" is for schools, a "University Open" for anyone.
const LEVELS_BY_MARKER = [
  ['school', 'School'],
  ['novice', 'Novice'],
  ['open', 'Open'],
  ['university', 'University'],
];

const INTERNATIONAL_CIRCUIT = /^\s*(?:international|world|global)/i;
const WORLD_UNIVERSITIES_CHAMPIONSHIP = /\b(?:WUDC|CMUDE|World Universit(?:y|ies))\b/i;
// The championship is called "<host> Worlds". Other events borrow the word without a host's name.
const WORLDS_NICKNAME = /^(?:\d+\w*\s+)?(?<host>.*?)\bworlds\b(?! school)/i;
// Many local events are called "<place> WSDC" after their format, so only the bare name counts.
const WORLD_SCHOOLS_CHAMPIONSHIP = /^(?:\d+\w*\s+)?(?:WSDC|World Schools? Debat\w+ Championship)/i;
const ATTACHED_YEAR = /([a-z])((?:19|20)\d\d)\b/gi;

function inferLevel(markers) {
  return LEVELS_BY_MARKER.find(([marker]) => markers.has(marker))?.[1] ?? null;
}

function isWorldChampionship(title, markers) {
  if (markers.has('warmUp')) return false;
  if (WORLD_UNIVERSITIES_CHAMPIONSHIP.test(title) || WORLD_SCHOOLS_CHAMPIONSHIP.test(title)) {
    return true;
  }
  const host = title.match(WORLDS_NICKNAME)?.groups.host;
  return host !== undefined && (host === '' || findRegion(host) !== null);
}

function inferRegion({ title, markers, circuit, country, city }) {
  if (isWorldChampionship(title, markers)) return 'International';
  // Sources also file continental championships and large IVs under an international circuit.
  if (INTERNATIONAL_CIRCUIT.test(circuit ?? '')) {
    return markers.has('worldSchools') ? 'International' : (findRegion(title) ?? 'International');
  }
  // The country precedes the circuit because sources file the UK under Europe and Qatar under Asia.
  return [country, circuit, city, title].filter(Boolean).map(findRegion).find(Boolean) ?? null;
}

/**
 * Returns `{ format, level, region }`, each null when unsure. `tournament` may have any of
 * name, series, circuit, country, city, motionTexts, motionsPerRound (the average over labelled
 * rounds) and resultKind ('ranks', 'advancing' or 'wins').
 */
export function inferTournamentFacets(tournament) {
  const { name, series, motionTexts = [] } = tournament;
  const title = [series, name].filter(Boolean).join(' ').replace(ATTACHED_YEAR, '$1 $2');
  const markers = findNameMarkers(title);
  const level = inferLevel(markers);
  const region = inferRegion({ ...tournament, title, markers });
  const format = inferFormat({ ...tournament, markers, level, region, motionTexts });
  return { format, level, region };
}
