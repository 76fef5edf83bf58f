import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../domain/timer/durations.js';
import { getElapsedSeconds } from '../../domain/timer/round.js';
import usePracticeSettings from '../../hooks/practice/usePracticeSettings';
import { useRoundValue } from '../../hooks/practice/useRound';
import { Typography } from '../ui';

// DM Sans has no tabular figures, so each character gets a cell of fixed width, in em.
const CELL_WIDTHS = { ':': 0.3, '-': 0.58 };
const DIGIT_CELL_WIDTH = 0.71;
const DIGIT_LINE_RATIO = 1.3;

function getCellWidth(character) {
  return CELL_WIDTHS[character] ?? DIGIT_CELL_WIDTH;
}

function measureTextWidth(text) {
  return [...text].reduce((width, character) => width + getCellWidth(character), 0);
}

function describeTime(seconds, countsUp) {
  if (countsUp) return `${formatDuration(seconds)} used`;
  return seconds < 0 ? `${formatDuration(-seconds)} over` : `${formatDuration(seconds)} left`;
}

/** The ticking time of `slot`, at `maxFontSize` or as large as fits `maxWidth`. */
export default function ClockDigits({ slot, maxFontSize, maxWidth = Infinity }) {
  const { countsUp } = usePracticeSettings().settings;
  const elapsedSeconds = useRoundValue(getElapsedSeconds);
  const shownSeconds = countsUp ? elapsedSeconds : slot.seconds - elapsedSeconds;
  const text = formatDuration(shownSeconds);
  const fitFontSize = (sample) =>
    Math.floor(Math.min(maxFontSize, maxWidth / measureTextWidth(sample)));
  const fontSize = fitFontSize(text);
  // The shortest text sets the height, so that a minus sign moves nothing below the clock.
  const height = fitFontSize(formatDuration(0));
  // Phones clip glyphs in a short line box, so the leading is removed with a negative margin.
  const characterStyle = {
    flexShrink: 0,
    fontSize,
    lineHeight: fontSize * DIGIT_LINE_RATIO,
    marginVertical: (fontSize * (1 - DIGIT_LINE_RATIO)) / 2,
  };
  return (
    <View
      accessible
      role="timer"
      aria-label={describeTime(shownSeconds, countsUp)}
      style={[styles.row, { height }]}
    >
      {[...text].map((character, index) => (
        <Typography
          key={index}
          allowFontScaling={false}
          variant="hero"
          align="center"
          color={elapsedSeconds >= slot.seconds ? 'danger' : 'text'}
          style={[characterStyle, { width: fontSize * getCellWidth(character) }]}
        >
          {character}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
