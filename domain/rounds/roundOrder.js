// Round orders are stored, so these values must not change. The gap between consecutive rounds
// leaves room for parallel categories, and for rounds that only a tab's sequence can position.
export const ROUND_ORDER_STEP = 100;

export const CATEGORY_PRELIMINARY_BASE_ORDER = 10_000;
export const UNRECOGNIZED_ROUND_ORDER = 20_000;
export const OUTROUND_BASE_ORDER = 30_000;
