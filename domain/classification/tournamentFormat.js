const FOUR_TEAM_RESULT_KINDS = ['ranks', 'advancing'];

// The first marker found applies.
const FORMATS_BY_MARKER = [
  ['worldSchools', 'WorldSchools'],
  ['britishParliamentary', 'BP'],
  ['asiansAustrals', 'AsiansAustrals'],
  ['canadianParliamentary', 'CP'],
  ['otherFormat', 'Other'],
];

// Averages allow for parallel outrounds, and for finals that offer no choice of motions.
const MAX_SINGLE_MOTION_AVERAGE = 1.5;
const MIN_MOTION_CHOICE_AVERAGE = 2;
const MAX_MOTION_CHOICE_AVERAGE = 3.5;

const MOTION_CHOICE_REGIONS = ['Asia', 'Oceania', null];
// Schools in the UK, Ireland and North America debate BP and local formats at least as often.
const WORLD_SCHOOLS_REGIONS = ['Africa', 'Asia', 'Europe', 'Latin America', 'Middle East'];
const BP_REGIONS = ['Africa', 'Europe', 'Latin America', 'UK & Ireland'];

const AUSTRALS_WORDING = /^\W*that\b/i;
const HOUSE_WORDING = /\b(?:this house|TH(?:W|BT?|R|S|O|P)?)\b/i;

function isUsualWording(wording, motionTexts) {
  return motionTexts.filter((text) => wording.test(text)).length > motionTexts.length / 2;
}

function inferSingleMotionFormat({ markers, level, region, country, resultKind, motionTexts }) {
  if (level === 'School') return WORLD_SCHOOLS_REGIONS.includes(region) ? 'WorldSchools' : null;
  if (resultKind === 'wins') return null;
  // A Canadian event has the same names and shape in CP as in BP.
  if (/canada/i.test(country ?? '')) return null;
  if (markers.has('intervarsity')) return 'BP';
  // Some sources list only one of a round's three motions, so an Asian Open may be either format.
  if (markers.has('open') && !MOTION_CHOICE_REGIONS.includes(region)) return 'BP';
  // Circuits in other languages have formats of their own, such as the German OPD.
  return BP_REGIONS.includes(region) && isUsualWording(HOUSE_WORDING, motionTexts) ? 'BP' : null;
}

/** Returns a format from the results, else the name `markers`, else the shape; null when unsure. */
export function inferFormat(evidence) {
  const { markers, region, resultKind, motionsPerRound, motionTexts } = evidence;
  if (FOUR_TEAM_RESULT_KINDS.includes(resultKind)) return 'BP';

  const namedFormat = FORMATS_BY_MARKER.find(([marker]) => markers.has(marker))?.[1];
  if (namedFormat) return namedFormat;

  const hasMotionChoice =
    motionsPerRound > MIN_MOTION_CHOICE_AVERAGE && motionsPerRound <= MAX_MOTION_CHOICE_AVERAGE;
  if (hasMotionChoice && MOTION_CHOICE_REGIONS.includes(region)) return 'AsiansAustrals';
  if (hasMotionChoice && isUsualWording(AUSTRALS_WORDING, motionTexts)) return 'AsiansAustrals';

  const hasSingleMotions = motionsPerRound >= 1 && motionsPerRound <= MAX_SINGLE_MOTION_AVERAGE;
  return hasSingleMotions ? inferSingleMotionFormat(evidence) : null;
}
