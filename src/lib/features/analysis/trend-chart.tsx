import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import type { TrendPoint } from '@/src/lib/api/api';
import { Column, Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { Touchable } from '@/src/lib/components/touchable';
import { formatDate, formatPercent } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useTheme } from '@/src/lib/theme/theme';
import { radii, textVariants } from '@/src/lib/theme/tokens';
import { computeTrendAxis } from './trend-axis';

const CHART_HEIGHT = 128;
/** Centres the outer grid lines on their labels. */
const PLOT_INSET = textVariants.caption.lineHeight / 2;
const PLOT_BOTTOM = CHART_HEIGHT - PLOT_INSET;

interface TrendChartProps {
  points: TrendPoint[];
  selectedPoint: TrendPoint;
  onSelect: (point: TrendPoint) => void;
}

/** A line chart of two or more scores in percent. The whole column of a point is its touch target. */
export function TrendChart({ points, selectedPoint, onSelect }: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const percents = points.map((point) => point.percent);
  const { min, middle, max } = computeTrendAxis(percents);
  const summary = t('analysis.trendSummary', {
    scores: percents.map(formatPercent).join(', '),
    best: formatPercent(Math.max(...percents)),
  });

  return (
    <Row gap="xs" align="stretch">
      <Column aria-hidden justify="space-between" align="flex-end">
        {[max, middle, min].map((tick) => (
          <Text key={tick} variant="caption" color="textMuted" maxFontSizeMultiplier={1.25}>
            {formatPercent(tick)}
          </Text>
        ))}
      </Column>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill}>
          <TrendPlot
            width={width}
            fractions={percents.map((percent) => (percent - min) / (max - min))}
            selectedIndex={points.indexOf(selectedPoint)}
          />
        </View>
        <View role="radiogroup" aria-label={t('analysis.trendPoints')} style={styles.columns}>
          {points.map((point) => (
            <Touchable
              key={point.attemptId}
              role="radio"
              aria-checked={point === selectedPoint}
              aria-label={`${point.title[language]}, ${formatDate(t, point.submittedAt)}, ${formatPercent(point.percent)}`}
              haptic="selection"
              onPress={() => onSelect(point)}
              style={styles.column}
            />
          ))}
        </View>
      </View>
    </Row>
  );
}

interface TrendPlotProps {
  width: number;
  /** The height of each point, from 0 at the lowest grid line to 1 at the highest. */
  fractions: number[];
  selectedIndex: number;
}

function TrendPlot({ width, fractions, selectedIndex }: TrendPlotProps): ReactElement {
  const { colors } = useTheme();
  const lastIndex = fractions.length - 1;
  const getX = (index: number): number =>
    PLOT_INSET + (index / lastIndex) * (width - 2 * PLOT_INSET);
  const getY = (fraction: number): number => PLOT_BOTTOM - fraction * (PLOT_BOTTOM - PLOT_INSET);
  const linePoints = fractions.map((value, index) => `${getX(index)},${getY(value)}`).join(' ');
  const baselinePoints = `${getX(lastIndex)},${PLOT_BOTTOM} ${getX(0)},${PLOT_BOTTOM}`;

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {[0, 0.5, 1].map(getY).map((y) => (
        <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
      ))}
      <Polygon points={`${linePoints} ${baselinePoints}`} fill={colors.primary} opacity={0.12} />
      <Line
        x1={getX(selectedIndex)}
        x2={getX(selectedIndex)}
        y1={getY(fractions[selectedIndex] ?? 0)}
        y2={PLOT_BOTTOM}
        stroke={colors.primary}
        strokeDasharray="3 3"
      />
      <Polyline
        points={linePoints}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {fractions.map((fraction, index) => (
        <Circle
          key={index}
          cx={getX(index)}
          cy={getY(fraction)}
          r={index === selectedIndex ? 5 : 3}
          fill={index === selectedIndex ? colors.primary : colors.surface}
          stroke={colors.primary}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, height: CHART_HEIGHT },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, borderRadius: radii.md },
});
