import { View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { createThemedStyles } from '../context/theme';
import { Touchable } from './Touchable';

/** A bordered surface. It is a button if it has `onPress`. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
