const COPIED_MOTION_FIELDS = [
  'id',
  'text',
  'infoslide',
  'tournamentId',
  'tournamentName',
  'roundLabel',
  'roundOrder',
  'format',
  'topicTypes',
  'region',
  'level',
  'year',
  'source',
];

/** Library ids are numbers and generated ids are UUIDs, so the two kinds never collide. */
export function getItemKey(item) {
  return item.motionId ?? item.generatedMotionId;
}

export function indexItemsByKey(items) {
  return new Map(items.map((item) => [getItemKey(item), item]));
}

export function compareValues(left, right) {
  return Number(left > right) - Number(left < right);
}

function compareDisplayOrder(left, right) {
  return (
    left.position - right.position ||
    compareValues(left.addedAt, right.addedAt) ||
    compareValues(getItemKey(left), getItemKey(right))
  );
}

/** Returns the items that are not removed, in the order that every device shows. */
export function getActiveItems(list) {
  return list.items.filter((item) => !item.removedAt).sort(compareDisplayOrder);
}

/** Returns the fields of `motion` that an item keeps, without details such as similar motions. */
export function copyMotion(motion) {
  const fields = COPIED_MOTION_FIELDS.filter((field) => motion[field] !== undefined);
  return Object.fromEntries(fields.map((field) => [field, motion[field]]));
}

// Another client's copy may hold only the text.
function convertToMotion(item) {
  return {
    ...item.motion,
    id: getItemKey(item),
    source: item.generatedMotionId ? 'Generated' : 'Tab',
    infoslide: item.motion.infoslide ?? null,
    format: item.motion.format ?? 'Other',
    topicTypes: item.motion.topicTypes ?? [],
  };
}

export function getListMotions(list) {
  return getActiveItems(list).map(convertToMotion);
}
