// Constructing a formatter is slow on Hermes, so each is built once.
const NUMBER_FORMAT = new Intl.NumberFormat('en');
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export function formatNumber(value) {
  return NUMBER_FORMAT.format(value);
}

/** formatCount(1200, 'motion') is "1,200 motions". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatDate(timestamp) {
  return DATE_FORMAT.format(new Date(timestamp));
}

/** Joins the parts that are present into one line of details. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

export function formatMegabytes(byteCount) {
  return `${Math.max(byteCount / 1_000_000, 0.1).toFixed(1)}\u00a0MB`;
}
