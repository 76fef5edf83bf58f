const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

// Catalogues never change a motion. A WeakMap of this size would slow every garbage collection.
const jsonByMotion = new Map();

export function clearMotionJsonCache() {
  jsonByMotion.clear();
}

function encodeJson(value) {
  const json = JSON.stringify(value);
  return NON_ASCII_CHARACTER.test(json) ? Buffer.from(json).toString('latin1') : json;
}

function getMotionJson(motion) {
  let json = jsonByMotion.get(motion);
  if (!json) {
    json = encodeJson(motion);
    jsonByMotion.set(motion, json);
  }
  return json;
}

/** Serializes every motion now, so that the first searches after a build do not have to. */
export function fillMotionJsonCache(catalogue, slicer) {
  clearMotionJsonCache();
  const rows = catalogue.getSnapshot().motions;
  return slicer.forEach(rows, ({ id }) => getMotionJson(catalogue.getMotion(id)));
}

/**
 * Returns a page of motions as UTF-8 JSON in a latin1 string, one character a byte, which a socket
 * takes without encoding it or allocating a Buffer. Serializing 30 motions costs more than finding
 * them, so each motion is serialized once.
 */
export function serializeMotionPage({ items, ...pageFields }) {
  return `{"items":[${items.map(getMotionJson).join()}],${encodeJson(pageFields).slice(1)}`;
}
