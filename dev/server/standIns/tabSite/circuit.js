import { createRandomGenerator, shuffleFirst } from '../../../../domain/catalogue/shuffle.js';

const GIVEN_NAMES = `Adaeze Amélie Anika Arjun Beatriz Callum Chloé Daniyar Elif Emil Farida Felix
  Grace Hana Idris Imogen Ines Jonas Kaveh Keira Lucía Maeve Malik Mei Nadia Niall Omar Priya Rohan
  Rosa Samir Sinéad Tariq Thea Tomás Wei Yara Yusuf Zainab Zoë`.split(/\s+/);
const NAME_STEMS = `Ash Bel Brack Cald Dray Elder Fair Gal Hal Iver Kest Lind Mar Nor Oak Pen Quen
  Row Sel Thorn Val Wyn`.split(/\s+/);
const FAMILY_NAME_ENDINGS = 'ani berg by ez ford ini ley mont ova ridge sen ski wick'.split(' ');
const TOWN_ENDINGS = 'bourne bridge haven mere minster mouth'.split(' ');
const INSTITUTION_PATTERNS = ['University of %', '% University', '% College'];

function combineWords(beginnings, endings, separator = '') {
  return beginnings.flatMap((beginning) => endings.map((ending) => beginning + separator + ending));
}

const FULL_NAMES = combineWords(GIVEN_NAMES, combineWords(NAME_STEMS, FAMILY_NAME_ENDINGS), ' ');

export function pickRandomItems(items, count, seed) {
  return shuffleFirst(items, count, seed).slice(0, count);
}

/** Returns invented institutions, each with its `debaters` and `judges`, for tournaments to share. */
export function generateCircuit({
  seed,
  institutionCount,
  debatersPerInstitution,
  judgesPerInstitution,
}) {
  const getRandomNumber = createRandomGenerator(seed);
  const personCount = institutionCount * (debatersPerInstitution + judgesPerInstitution);
  const people = pickRandomItems(FULL_NAMES, personCount, seed).map((name) => ({
    name,
    skill: getRandomNumber() * 2 - 1,
  }));
  const towns = combineWords(NAME_STEMS, TOWN_ENDINGS);
  return pickRandomItems(towns, institutionCount, seed).map((town, index) => ({
    code: town,
    name: INSTITUTION_PATTERNS[index % INSTITUTION_PATTERNS.length].replace('%', town),
    debaters: people.splice(0, debatersPerInstitution),
    judges: people.splice(0, judgesPerInstitution),
  }));
}
