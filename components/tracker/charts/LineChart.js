import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { TYPEFACES } from '../../../styles/typeScale';
import {
  AXIS_WIDTH,
  calculateLineChartLayout,
  CHART_HEIGHT,
  MAX_CHART_SCALE,
} from './lineChartLayout';

const LABEL_FONT = { fontFamily: TYPEFACES.bold, fontSize: 12 };

function Plot({ values, formatValue, width }) {
  const { colors } = useTheme();
  const { points, gridLines, hasRoomForLabels } = calculateLineChartLayout(values, width);
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const baselineY = gridLines[0].y;
  const areaPoints = `${points[0].x},${baselineY} ${linePoints} ${points.at(-1).x},${baselineY}`;
  return (
    <G>
      {gridLines.map(({ value, y }) => (
        <G key={value}>
          <Line x1={AXIS_WIDTH} x2={width} y1={y} y2={y} stroke={colors.track} />
          <Text {...LABEL_FONT} x={0} y={y + 4} fill={colors.faint}>
            {value}
          </Text>
        </G>
      ))}
      <Polygon points={areaPoints} fill={colors.accent} fillOpacity={0.12} />
      <Polyline
        points={linePoints}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {points.map(({ value, x, y, labelY }) => (
        <G key={x}>
          <Circle cx={x} cy={y} r={hasRoomForLabels ? 4.5 : 2.5} fill={colors.accentText} />
          {hasRoomForLabels && (
            <Text {...LABEL_FONT} x={x} y={labelY} textAnchor="middle" fill={colors.text}>
              {formatValue(value)}
            </Text>
          )}
        </G>
      ))}
    </G>
  );
}

/** Draws one or more `values` from left to right. `description` is its text alternative. */
export default function LineChart({ values, formatValue, description }) {
  const [width, setWidth] = useState(0);
  // SVG text ignores the system font scale, so the viewBox scales the whole plot.
  const scale = Math.min(useWindowDimensions().fontScale, MAX_CHART_SCALE);
  const height = CHART_HEIGHT * scale;
  const plotWidth = width / scale;
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height} viewBox={`0 0 ${plotWidth} ${CHART_HEIGHT}`}>
          <Plot values={values} formatValue={formatValue} width={plotWidth} />
        </Svg>
      )}
    </View>
  );
}
