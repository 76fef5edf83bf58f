import fc from 'fast-check';

const DEFAULT_SEED = 1981;

/** Checks a fast-check property with a fixed seed. Set PROPERTY_SEED to explore other inputs. */
export function assertProperty(property, options) {
  return fc.assert(property, {
    seed: Number(process.env.PROPERTY_SEED ?? DEFAULT_SEED),
    ...options,
  });
}
