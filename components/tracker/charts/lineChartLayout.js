export const CHART_HEIGHT = 168;
export const AXIS_WIDTH = 30;
const VERTICAL_PADDING = 14;
const HORIZONTAL_PADDING = 18;
const INTERVAL_COUNT = 3;
const MIN_LABEL_SPACING = 36;

/** Returns evenly spaced whole numbers that enclose `values`, with room above for a label. */
function calculateTicks(values) {
  const minimum = Math.floor(Math.min(...values));
  const step = Math.ceil((Math.max(...values) - minimum) / (INTERVAL_COUNT - 0.25)) || 1;
  return Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => minimum + index * step);
}

/** Returns the coordinates of the `points` and `gridLines` of a chart that is `width` wide. */
export function calculateLineChartLayout(values, width) {
  const ticks = calculateTicks(values);
  const plotHeight = CHART_HEIGHT - 2 * VERTICAL_PADDING;
  const getY = (value) =>
    VERTICAL_PADDING + (plotHeight * (ticks.at(-1) - value)) / (ticks.at(-1) - ticks[0]);

  const plotWidth = width - AXIS_WIDTH - 2 * HORIZONTAL_PADDING;
  const spacing = plotWidth / Math.max(values.length - 1, 1);
  const getX = (index) => AXIS_WIDTH + HORIZONTAL_PADDING + index * spacing;
  return {
    points: values.map((value, index) => ({ value, x: getX(index), y: getY(value) })),
    gridLines: ticks.map((value) => ({ value, y: getY(value) })),
    hasRoomForLabels: spacing >= MIN_LABEL_SPACING,
  };
}
