import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { FONTS, SPACING, TOUCH_TARGET_SIZE } from '../constants/theme';
import { createThemedStyles, useTheme } from '../context/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function OptionPicker({ label, options, value, onChange, ...props }) {
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={(nextValue) => onChange(nextValue)}
      {...props}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}

/** The iOS picker is a tall wheel, so it stays collapsed behind a row until that is tapped. */
function WheelField(props) {
  const { label, options, value } = props;
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedLabel = options.find((option) => option.value === value).label;

  function toggleWheel() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={selectedLabel}
        aria-expanded={isExpanded}
        onPress={toggleWheel}
        style={styles.row}
      >
        <View style={styles.fill}>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <AppText variant="bodyStrong">{selectedLabel}</AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
      </Touchable>
      {isExpanded && <OptionPicker {...props} itemStyle={styles.wheelItem} />}
    </>
  );
}

/** The Android picker shows the selection and opens its own dialog. */
function DialogField(props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <>
      <AppText aria-hidden variant="caption" color="textMuted" style={styles.dialogLabel}>
        {props.label}
      </AppText>
      <OptionPicker
        {...props}
        prompt={props.label}
        dropdownIconColor={colors.textMuted}
        style={styles.dialogPicker}
      />
    </>
  );
}

/** A single choice among many `options` (`[{ value, label }]`), with the platform's picker. */
export function PickerField(props) {
  const styles = useStyles();
  const Field = Platform.OS === 'ios' ? WheelField : DialogField;
  return (
    <Card style={styles.card}>
      <Field {...props} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, gap: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  fill: { flex: 1 },
  wheelItem: { fontFamily: FONTS.regular, fontSize: 19, color: colors.text },
  dialogLabel: { marginTop: 10, marginHorizontal: SPACING.lg, marginBottom: -SPACING.sm },
  dialogPicker: {
    minHeight: TOUCH_TARGET_SIZE,
    marginRight: SPACING.md,
    paddingLeft: SPACING.md,
    borderWidth: 0,
    backgroundColor: 'transparent',
    fontFamily: FONTS.semibold,
    fontSize: 16,
    color: colors.text,
  },
}));
