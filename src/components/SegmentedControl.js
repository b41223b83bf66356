import { View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/theme';
import { createThemedStyles } from '../context/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A single choice among two or three `options` (`[{ value, label }]`). */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="smallStrong" color={isSelected ? 'text' : 'textMuted'} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.inner + 3,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.inner,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
  },
  selected: { borderColor: colors.track, backgroundColor: colors.surfaceRaised },
}));
