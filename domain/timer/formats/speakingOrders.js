import { BP_POSITION_NAMES } from '../../positions.js';
import { createClosedSlot, createOpenSlot } from './slots.js';

export const GOVERNMENT = 'Government';
export const OPPOSITION = 'Opposition';
const PROPOSITION = 'Proposition';
const AFFIRMATIVE = 'Affirmative';
const NEGATIVE = 'Negative';

const AUSTRALS_WARNING_SECONDS = 120;

export function createBpSlots(minutes) {
  const { OG, OO, CG, CO } = BP_POSITION_NAMES;
  return [
    createOpenSlot('Prime Minister', OG, minutes),
    createOpenSlot('Leader of the Opposition', OO, minutes),
    createOpenSlot('Deputy Prime Minister', OG, minutes),
    createOpenSlot('Deputy Leader of the Opposition', OO, minutes),
    createOpenSlot('Member of Government', CG, minutes),
    createOpenSlot('Member of Opposition', CO, minutes),
    createOpenSlot('Government Whip', CG, minutes),
    createOpenSlot('Opposition Whip', CO, minutes),
  ];
}

export const ASIANS_SLOTS = [
  createOpenSlot('Prime Minister', GOVERNMENT, 7),
  createOpenSlot('Leader of the Opposition', OPPOSITION, 7),
  createOpenSlot('Deputy Prime Minister', GOVERNMENT, 7),
  createOpenSlot('Deputy Leader of the Opposition', OPPOSITION, 7),
  createOpenSlot('Government Whip', GOVERNMENT, 7),
  createOpenSlot('Opposition Whip', OPPOSITION, 7),
  createClosedSlot('Opposition Reply', OPPOSITION, 4),
  createClosedSlot('Government Reply', GOVERNMENT, 4),
];

export function createWorldSchoolsSlots(minutes) {
  return [
    ...['First', 'Second', 'Third'].flatMap((ordinal) =>
      [PROPOSITION, OPPOSITION].map((side) => createOpenSlot(`${ordinal} ${side}`, side, minutes)),
    ),
    createClosedSlot('Opposition Reply', OPPOSITION, minutes / 2),
    createClosedSlot('Proposition Reply', PROPOSITION, minutes / 2),
  ];
}

export const EASTERS_SLOTS = ['1st', '2nd', '3rd'].flatMap((ordinal) =>
  [AFFIRMATIVE, NEGATIVE].map((side) =>
    createClosedSlot(`${ordinal} ${side}`, side, 8, AUSTRALS_WARNING_SECONDS),
  ),
);

export const AUSTRALS_SLOTS = [
  ...EASTERS_SLOTS,
  createClosedSlot('Negative Reply', NEGATIVE, 4),
  createClosedSlot('Affirmative Reply', AFFIRMATIVE, 4),
];

/** The Prime Minister's Rebuttal Extension moves a minute from the opening speech to the last. */
function addCpPrimeMinisterSlots(middleSlots, hasPmre) {
  const openingSlot = hasPmre
    ? createOpenSlot('Prime Minister', GOVERNMENT, 6, { protectedStart: 30, protectedEnd: 30 })
    : createOpenSlot('Prime Minister', GOVERNMENT, 7);
  const closingSlot = createClosedSlot("Prime Minister's Rebuttal", GOVERNMENT, hasPmre ? 4 : 3);
  return [openingSlot, ...middleSlots, closingSlot];
}

/** The Leader's `leaderRebuttalMinutes` extend both that speech and its protected end. */
export function createCpSlots({ leaderRebuttalMinutes = 0, hasPmre = false } = {}) {
  const middleSlots = [
    createOpenSlot('Member of the Opposition', OPPOSITION, 7),
    createOpenSlot('Minister of the Crown', GOVERNMENT, 7),
    createOpenSlot('Leader of the Opposition', OPPOSITION, 7 + leaderRebuttalMinutes, {
      protectedEnd: (1 + leaderRebuttalMinutes) * 60,
    }),
  ];
  return addCpPrimeMinisterSlots(middleSlots, hasPmre);
}

export function createSplitCpSlots({ hasPmre = false } = {}) {
  const middleSlots = [
    createOpenSlot('Leader of the Opposition', OPPOSITION, 7),
    createOpenSlot('Minister of the Crown', GOVERNMENT, 7),
    createOpenSlot('Member of the Opposition', OPPOSITION, 7),
    createClosedSlot("Leader's Rebuttal", OPPOSITION, 3),
  ];
  return addCpPrimeMinisterSlots(middleSlots, hasPmre);
}

export const AMERICAN_SLOTS = [
  createOpenSlot('Prime Minister', GOVERNMENT, 7),
  createOpenSlot('Leader of the Opposition', OPPOSITION, 8),
  createOpenSlot('Member of Government', GOVERNMENT, 8),
  createOpenSlot('Member of Opposition', OPPOSITION, 8),
  createClosedSlot("Leader's Rebuttal", OPPOSITION, 4),
  createClosedSlot("Prime Minister's Rebuttal", GOVERNMENT, 5),
];
