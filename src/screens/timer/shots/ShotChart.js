import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polyline, Rect, Text } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { FONTS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/theme';
import { formatFixed } from '../../../domain/numbers/decimal';
import { getRangeFraction } from '../../../domain/numbers/getRangeFraction';
import { SHOT_WINDOW, SHOT_WINDOW_TEXT } from '../../../domain/shots/shotTime';
import { formatCount } from '../../../domain/text/formatCount';

const MAX_POINT_COUNT = 7;
const WIDTH = 300;
const HEIGHT = 150;
const PLOT = { top: 26, bottom: HEIGHT - 24 };
/** A shot beyond this range is drawn at the edge; its label still gives the true time. */
const AXIS_SECONDS = { min: 15, max: 42 };

function getY(seconds) {
  const fraction = getRangeFraction(seconds, AXIS_SECONDS);
  return PLOT.bottom - fraction * (PLOT.bottom - PLOT.top);
}

function LegendItem({ icon, color, label, style }) {
  return (
    <Row gap={SPACING.xs}>
      <Icon name={icon} size={12} color={color} style={style} />
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Row>
  );
}

/** Plots the times of the latest `shots`, which are in chronological order, against the window. */
export function ShotChart({ shots }) {
  const { colors } = useTheme();
  const points = shots.slice(-MAX_POINT_COUNT).map((shot, index, { length }) => ({
    id: shot.id,
    x: (WIDTH * (index + 0.5)) / length,
    y: getY(shot.seconds),
    label: formatFixed(shot.seconds, 1),
    labelOffset: shot.seconds < SHOT_WINDOW.min ? 20 : -11,
    isBalanced: shot.taste === 'balanced',
  }));
  const description = `Shot times in seconds, oldest first: ${points.map((point) => point.label).join(', ')}`;

  return (
    <Card style={styles.card}>
      <Row isSpread canWrap>
        <AppText variant="heading" role="heading">
          Your dial-in
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
        >{`${formatCount(points.length, 'shot')}, in seconds`}</AppText>
      </Row>
      <View accessible role="img" aria-label={description} style={styles.plot}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Rect
            y={getY(SHOT_WINDOW.max)}
            width={WIDTH}
            height={getY(SHOT_WINDOW.min) - getY(SHOT_WINDOW.max)}
            rx={8}
            fill={colors.success}
            fillOpacity={0.18}
          />
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.accent}
            strokeOpacity={0.55}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {points.map(({ id, x, y, label, labelOffset, isBalanced }) => (
            <G key={id}>
              <Circle
                cx={x}
                cy={y}
                r={5}
                fill={isBalanced ? colors.success : colors.surface}
                stroke={isBalanced ? colors.success : colors.accent}
                strokeWidth={2}
              />
              <Text
                x={x}
                y={y + labelOffset}
                textAnchor="middle"
                fontFamily={FONTS.semibold}
                fontSize={12}
                fill={colors.text}
              >
                {label}
              </Text>
            </G>
          ))}
        </Svg>
      </View>
      <Row canWrap gap={SPACING.md}>
        <LegendItem
          icon="square"
          color="success"
          style={styles.bandSwatch}
          label={`Target ${SHOT_WINDOW_TEXT}`}
        />
        <LegendItem icon="ellipse" color="success" label="Balanced" />
        <LegendItem icon="ellipse-outline" color="accent" label="Not yet" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  bandSwatch: { opacity: 0.35 },
  plot: { width: '100%', aspectRatio: WIDTH / HEIGHT },
});
