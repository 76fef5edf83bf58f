import fc from 'fast-check';
import * as edits from '../../../domain/lists/edits.js';
import { mergeLists } from '../../../domain/lists/merge.js';
import { buildList, buildMotion, buildTimestamp } from '../../support/features/lists.js';

export const BASE_LIST = buildList({ motionIds: ['1', '2', '3'] });

const EDIT_FUNCTIONS = {
  add: (list, { motionId, now }) => edits.addMotions(list, [buildMotion(motionId)], now),
  remove: (list, { motionId, now }) => edits.removeMotion(list, motionId, now),
  restore: (list, { motionId, now }) => edits.restoreMotion(list, buildMotion(motionId), now),
  move: (list, { motionId, index, now }) => edits.moveMotion(list, motionId, index, now),
  rename: (list, { index, now }) =>
    edits.updateListDetails(list, { name: `Name ${index}`, description: null }, now),
  delete: (list, { now }) => edits.deleteList(list, now),
};
const ALL_EDIT_KINDS = Object.keys(EDIT_FUNCTIONS);
const NON_DELETING_EDIT_KINDS = ALL_EDIT_KINDS.filter((kind) => kind !== 'delete');

export function applyEdit(list, { kind, seconds, ...fields }) {
  return mergeLists(list, EDIT_FUNCTIONS[kind](list, { ...fields, now: buildTimestamp(seconds) }));
}

export function applyEdits(...editSequence) {
  return editSequence.reduce(applyEdit, BASE_LIST);
}

// The narrow range of times produces ties, and clocks that run backwards.
export function createEditArbitrary(kinds) {
  return fc.record({
    kind: fc.constantFrom(...kinds),
    motionId: fc.integer({ min: 1, max: 6 }).map(String),
    index: fc.nat(4),
    seconds: fc.integer({ min: -3, max: 6 }),
  });
}

export const historyArbitrary = fc.array(createEditArbitrary(NON_DELETING_EDIT_KINDS), {
  maxLength: 12,
});
export const replicaArbitrary = fc
  .tuple(historyArbitrary, createEditArbitrary(ALL_EDIT_KINDS))
  .map(([history, lastEdit]) => applyEdits(...history, lastEdit));

/** Generates the same replicas in two orders. */
export const permutationsArbitrary = fc
  .array(replicaArbitrary, { minLength: 2, maxLength: 4 })
  .chain((replicas) =>
    fc.tuple(fc.constant(replicas), fc.shuffledSubarray(replicas, { minLength: replicas.length })),
  );
