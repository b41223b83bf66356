import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

const TOKENS_BY_TONE = {
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  accent: { background: 'surfaceMuted', foreground: 'accent' },
  success: { background: 'successMuted', foreground: 'success' },
  danger: { background: 'dangerMuted', foreground: 'danger' },
};

/** A small, non-interactive status label. */
export function Pill({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { background, foreground } = TOKENS_BY_TONE[tone];
  return (
    <Row gap={SPACING.xs} style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      {icon ? <Icon name={icon} size={13} color={foreground} /> : null}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingVertical: 3, paddingHorizontal: 10, borderRadius: RADIUS.inner },
  label: { flexShrink: 1 },
});
