import { TextInput } from 'react-native';

import { FONTS } from '../constants/theme';
import { createThemedStyles } from '../context/theme';
import { useFieldFocus } from '../hooks/useFieldFocus';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';

/** A labelled TextInput. It has no `maxLength`, which would silently cut pasted text. */
export function TextField({ label, errorMessage, style, ...props }) {
  const styles = useStyles();
  const { frameProps, inputProps } = useFieldFocus();

  return (
    <FieldFrame {...frameProps} errorMessage={errorMessage} style={style}>
      <AppText aria-hidden variant="caption" color="textMuted">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        style={[styles.input, props.multiline && styles.multiline]}
        {...inputProps}
        {...props}
      />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: { minHeight: 28, padding: 0, fontFamily: FONTS.regular, fontSize: 16, color: colors.text },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
}));
