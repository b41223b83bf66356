import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/theme';

/** A collapsible section. Its `children` mount only while it is open. */
export function Tier({ title, icon, badge, isInitiallyOpen, children }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);

  return (
    <>
      <Touchable
        aria-label={title}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={[styles.header, isOpen ? styles.open : styles.closed]}
      >
        {!isOpen && <Icon name={icon} color="accent" />}
        <Row isSpread canWrap style={styles.titleRow}>
          <AppText variant={isOpen ? 'title' : 'bodyStrong'} style={styles.title}>
            {title}
          </AppText>
          {badge ? <Pill label={badge} /> : null}
        </Row>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textMuted" />
      </Touchable>
      {isOpen && <View style={styles.content}>{children}</View>}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  open: { paddingTop: SPACING.lg, borderTopWidth: 1, borderTopColor: colors.border },
  closed: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleRow: { flex: 1 },
  title: { flexShrink: 1 },
  content: { gap: SPACING.md, paddingBottom: SPACING.sm },
}));
