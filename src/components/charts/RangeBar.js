import { View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../context/theme';
import { getRangeFraction } from '../../domain/numbers/getRangeFraction';

const MARKER_SIZE = 20;
const TRACK_HEIGHT = 8;

/** A decorative bar over `range` that shows the pass `band`, a `target` tick and `value`. */
export function RangeBar({ range, band, target, value }) {
  const styles = useStyles();
  const getPercent = (number) => 100 * getRangeFraction(number, range);

  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.track} />
      <View
        style={[
          styles.band,
          { left: `${getPercent(band.min)}%`, right: `${100 - getPercent(band.max)}%` },
        ]}
      />
      {target ? <View style={[styles.target, { left: `${getPercent(target)}%` }]} /> : null}
      {value !== null && <View style={[styles.marker, { left: `${getPercent(value)}%` }]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { height: MARKER_SIZE, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: RADIUS.full, backgroundColor: colors.track },
  band: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: 2,
    backgroundColor: colors.success,
    opacity: 0.7,
  },
  target: {
    position: 'absolute',
    width: 2,
    height: TRACK_HEIGHT * 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.success,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
