const ITEMS_START = Buffer.from('{"items":[');

// Catalogues never change a motion, and an entry is collected with its catalogue.
const jsonByMotion = new WeakMap();

/** Returns the motion's JSON after a comma. */
function getMotionJson(motion) {
  let json = jsonByMotion.get(motion);
  if (!json) {
    json = Buffer.from(`,${JSON.stringify(motion)}`);
    jsonByMotion.set(motion, json);
  }
  return json;
}

/**
 * Returns a page of motions as UTF-8 JSON. Serializing 30 motions costs more than finding them,
 * so each motion is serialized once.
 */
export function serializeMotionPage({ items, ...pageFields }) {
  const itemBuffers = items.map(getMotionJson);
  if (itemBuffers.length > 0) itemBuffers[0] = itemBuffers[0].subarray(1);
  const pageEnd = Buffer.from(`],${JSON.stringify(pageFields).slice(1)}`);
  return Buffer.concat([ITEMS_START, ...itemBuffers, pageEnd]);
}
