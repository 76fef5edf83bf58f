import { DEFAULT_FORMATS, PRESET_FORMATS } from './builtInFormats.js';
import { createOpenSlot } from './slots.js';
import { GOVERNMENT, OPPOSITION } from './speakingOrders.js';

const BUILT_IN_FORMATS = [...DEFAULT_FORMATS, ...PRESET_FORMATS];

export const BLANK_FORMAT = {
  id: 'new',
  name: '',
  family: 'Other',
  prepSeconds: 15 * 60,
  slots: [GOVERNMENT, OPPOSITION].map((side) => createOpenSlot(`First ${side}`, side, 5)),
};

/** Returns 'default', 'preset' or 'custom'. */
export function getFormatGroup(formatId) {
  if (DEFAULT_FORMATS.some(({ id }) => id === formatId)) return 'default';
  return PRESET_FORMATS.some(({ id }) => id === formatId) ? 'preset' : 'custom';
}

/** Returns `formats` with each of `replacements` in place of the one with its id, or appended. */
export function upsertFormats(formats, replacements) {
  return [...new Map([...formats, ...replacements].map((format) => [format.id, format])).values()];
}

/** Returns every format on offer. `savedFormats` holds custom formats and edited built-in ones. */
export function listFormats(savedFormats) {
  return upsertFormats(BUILT_IN_FORMATS, savedFormats);
}

export function listSides(format) {
  return [...new Set(format.slots.map((slot) => slot.side))];
}

/** Returns the sides that a slot of `format` can be given, which are never fewer than two. */
export function listAssignableSides(format) {
  const sides = listSides(format);
  return sides.length > 1 ? sides : [...new Set([...sides, GOVERNMENT, OPPOSITION])];
}
