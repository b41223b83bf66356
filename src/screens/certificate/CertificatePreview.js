import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { Row } from '../../components/Row';
import { Seal } from '../../components/Seal';
import { FIXED_COLORS, LIGHT_COLORS, RADIUS, SPACING } from '../../constants/theme';
import { LIGHT_THEME, ThemeContext } from '../../context/theme';
import { CERTIFICATE_STATEMENT, CERTIFICATE_TITLE } from '../../domain/certificate/certificate';

const MAX_LARGE_NAME_LENGTH = 18;

/** The certificate as paper in a dark frame. It is light in both themes. */
export function CertificatePreview({ fullName, dateText, idText }) {
  return (
    <HeroCard style={styles.frame}>
      <ThemeContext value={LIGHT_THEME}>
        <View style={styles.paper}>
          <View style={styles.rule}>
            <Seal size={60} />
            <AppText variant="overline" color="accent" align="center">
              {CERTIFICATE_TITLE}
            </AppText>
            <AppText
              variant={fullName?.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'display'}
              color={fullName ? 'text' : 'textMuted'}
              align="center"
              style={styles.fullWidth}
            >
              {fullName ?? 'Your name'}
            </AppText>
            <AppText variant="caption" color="textMuted" align="center" style={styles.statement}>
              {CERTIFICATE_STATEMENT}
            </AppText>
            <Row isSpread canWrap style={[styles.fullWidth, styles.details]}>
              <AppText variant="caption" color="textMuted">
                {dateText}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {idText}
              </AppText>
            </Row>
          </View>
        </View>
      </ThemeContext>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  frame: { padding: SPACING.md },
  paper: { padding: 6, borderRadius: RADIUS.inner + 2, backgroundColor: FIXED_COLORS.paper },
  rule: {
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingTop: SPACING.lg,
    borderRadius: RADIUS.inner - 3,
    borderWidth: 1,
    borderColor: FIXED_COLORS.gold,
  },
  fullWidth: { alignSelf: 'stretch' },
  statement: { maxWidth: 220 },
  details: {
    marginTop: SPACING.sm,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: LIGHT_COLORS.border,
  },
});
