import { Platform, TextInput, View } from 'react-native';

import { FONTS, SPACING } from '../constants/theme';
import { createThemedStyles } from '../context/theme';
import { useFieldFocus } from '../hooks/useFieldFocus';
import { useFontScale } from '../hooks/useFontScale';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Row } from './Row';
import { Stepper } from './Stepper';

/** With less room than this for the number, the steppers wrap to their own line. */
const MIN_BODY_WIDTH = 88;

/**
 * A large number with a decimal keypad. `value` is the text as typed. `note` follows the label,
 * `prefix` and `unit` surround the number, and `onStep(direction)` adds steppers. `footer` sits
 * below the number, inside the frame. `isInvalid` marks a field whose error is shown elsewhere.
 */
export function NumberField({
  label,
  note,
  prefix,
  unit,
  value,
  errorMessage,
  isInvalid,
  leading,
  footer,
  minBodyWidth = MIN_BODY_WIDTH,
  onStep,
  style,
  ...props
}) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const { frameProps, inputProps } = useFieldFocus({ onFocus: handleFocus });
  // On Android, `selectTextOnFocus` selects again at the next layout. This input resizes with its
  // text, so the second digit that the user typed would replace the first.
  const isAndroid = Platform.OS === 'android';

  function handleFocus() {
    if (isAndroid) inputProps.ref.current.setSelection(0, value.length);
  }

  return (
    <FieldFrame {...frameProps} errorMessage={errorMessage} isInvalid={isInvalid} style={style}>
      <Row canWrap>
        {leading}
        <View style={[styles.body, { width: minBodyWidth * fontScale }]}>
          <AppText aria-hidden variant="caption" color="textMuted">
            {label}
            {note ? <AppText variant="captionStrong" color="accent">{` · ${note}`}</AppText> : null}
          </AppText>
          <Row gap={0}>
            {prefix ? (
              <AppText variant="number" style={styles.prefix}>
                {prefix}
              </AppText>
            ) : null}
            <View style={styles.inputBox}>
              {/* An invisible copy of the text sizes the box, which keeps the unit beside it. */}
              <AppText aria-hidden variant="number" numberOfLines={1} style={styles.sizer}>
                {value || props.placeholder || '0'}
              </AppText>
              <TextInput
                aria-label={label}
                value={value}
                inputMode="decimal"
                selectTextOnFocus={!isAndroid}
                autoCorrect={false}
                style={styles.input}
                {...inputProps}
                {...props}
              />
            </View>
            {unit ? (
              <AppText variant="small" color="textMuted" style={styles.unit}>
                {unit}
              </AppText>
            ) : null}
          </Row>
        </View>
        {onStep ? <Stepper label={label} onStep={onStep} /> : null}
      </Row>
      {footer}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { flexGrow: 1, maxWidth: '100%' },
  // The prefix has the input's own line metrics, so that the two share a baseline.
  prefix: { lineHeight: undefined, includeFontPadding: false },
  inputBox: { flexShrink: 1 },
  sizer: { opacity: 0, paddingRight: SPACING.xs + 1, paddingVertical: 1 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    includeFontPadding: false,
    fontFamily: FONTS.semibold,
    fontSize: 24,
    fontVariant: ['tabular-nums'],
    color: colors.text,
  },
  unit: { marginTop: SPACING.xs + 2 },
}));
