// The values of RoundEntry.result. They are stored, so they must not change.
export const RESULTS = {
  first: '1st',
  second: '2nd',
  third: '3rd',
  fourth: '4th',
  win: 'Win',
  loss: 'Loss',
  bye: 'Bye',
  advanced: 'Advanced',
  eliminated: 'Eliminated',
};

export const BP_POINTS = new Map([
  [RESULTS.first, 3],
  [RESULTS.second, 2],
  [RESULTS.third, 1],
  [RESULTS.fourth, 0],
]);

export function isWin({ result, isByeWin }) {
  return isByeWin || [RESULTS.first, RESULTS.second, RESULTS.win].includes(result);
}

export function isLoss({ result }) {
  return [RESULTS.third, RESULTS.fourth, RESULTS.loss].includes(result);
}

export function isFinal(roundLabel) {
  return roundLabel.endsWith(' Final');
}

/** Tabs record the winner of a final as advancing from it. */
export function isFinalWin({ result, roundLabel }) {
  return result === RESULTS.advanced && isFinal(roundLabel);
}
