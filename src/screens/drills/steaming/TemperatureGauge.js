import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { MATERIALS } from '../../../constants/materials';
import { RADIUS, SPACING } from '../../../constants/theme';
import { createThemedStyles, useTheme } from '../../../context/theme';
import { getRangeFraction } from '../../../domain/numbers/getRangeFraction';
import {
  getTemperatureBand,
  MAX_TEMPERATURE_C,
  SCALDING_LIMIT_C,
  START_TEMPERATURE_C,
  STRETCH_LIMIT_C,
  TARGET_BAND_C,
} from '../../../domain/steaming/milk';
import { useAnimatedFraction } from '../../../hooks/useAnimatedFraction';

const TEXT_COLORS_BY_BAND_ID = { target: 'success', hot: 'danger', scalded: 'danger' };
const SCALE_RANGE_C = { min: START_TEMPERATURE_C, max: MAX_TEMPERATURE_C };

function Scale({ temperatureC }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const fraction = useAnimatedFraction(getRangeFraction(temperatureC, SCALE_RANGE_C));
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${fraction.get() * 100}%` }],
  }));
  const bands = [
    { min: START_TEMPERATURE_C, max: STRETCH_LIMIT_C, color: MATERIALS.waterDark },
    { min: STRETCH_LIMIT_C, max: TARGET_BAND_C.min, color: colors.accent },
    { ...TARGET_BAND_C, color: colors.success },
    { min: TARGET_BAND_C.max, max: SCALDING_LIMIT_C, color: colors.danger },
    { min: SCALDING_LIMIT_C, max: MAX_TEMPERATURE_C, color: MATERIALS.cherryLight },
  ];

  return (
    <View style={styles.scale}>
      <View style={styles.bands}>
        {bands.map(({ min, max, color }) => (
          <View key={min} style={{ flex: max - min, backgroundColor: color }} />
        ))}
      </View>
      <Animated.View style={[styles.needleTrack, needleStyle]}>
        <View style={styles.needle} />
      </Animated.View>
    </View>
  );
}

/** The milk's temperature among the target bands. `isByFeel` gives only what a hand can tell. */
export function TemperatureGauge({ temperatureC, isByFeel }) {
  const styles = useStyles();
  const band = getTemperatureBand(temperatureC);
  const color = TEXT_COLORS_BY_BAND_ID[band.id];

  return (
    <View accessible>
      <Row isSpread>
        <AppText variant="readout" color={color}>
          {isByFeel ? band.feel : `${temperatureC} °C`}
        </AppText>
        <View style={styles.caption}>
          {!isByFeel && (
            <AppText variant="smallStrong" color={color} align="right">
              {band.label}
            </AppText>
          )}
          <AppText variant="caption" color="textMuted" align="right">
            Simulated milk
          </AppText>
        </View>
      </Row>
      {!isByFeel && <Scale temperatureC={temperatureC} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  caption: { flex: 1 },
  // The padding leaves room for the needle at both ends of the scale.
  scale: { padding: SPACING.xs, overflow: 'hidden' },
  bands: { height: 10, flexDirection: 'row', borderRadius: RADIUS.full, overflow: 'hidden' },
  needleTrack: { position: 'absolute', top: 0, bottom: 0, left: SPACING.xs, right: SPACING.xs },
  needle: {
    flex: 1,
    width: 10,
    marginLeft: -5,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
}));
