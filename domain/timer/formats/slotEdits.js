function isSameKind(slot, otherSlot) {
  return slot.seconds === otherSlot.seconds && slot.allowsPois === otherSlot.allowsPois;
}

/** Counts the slots with the length and points-of-information rule of the one at `index`. */
export function countMatchingSlots(slots, index) {
  return slots.filter((slot) => isSameKind(slot, slots[index])).length;
}

/** Replaces the slot at `index`. With `updatesMatching`, matching slots take its times too. */
export function replaceSlot(slots, index, editedSlot, { updatesMatching }) {
  const { name, side, ...times } = editedSlot;
  return slots.map((slot, slotIndex) => {
    if (slotIndex === index) return { ...slot, ...editedSlot };
    return updatesMatching && isSameKind(slot, slots[index]) ? { ...slot, ...times } : slot;
  });
}

/** Returns an unnamed slot to append: the first slot's times, for the side that speaks next. */
export function createNextSlot(slots, sides) {
  const side = sides[(sides.indexOf(slots.at(-1).side) + 1) % sides.length];
  return { ...slots[0], name: '', side };
}
