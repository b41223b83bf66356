import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Row } from '../components/Row';
import { RADIUS, SPACING } from '../constants/theme';
import { createThemedStyles } from '../context/theme';
import { bindUnits } from '../domain/text/bindUnits';
import { useAnnouncement } from '../hooks/useAnnouncement';

/**
 * The card around a lesson's Canvas and controls. `hint` says what to do, `caption`
 * (`{ title, text }`) says what happened and why, and `note` qualifies an illustrative model.
 */
export function Diagram({ hint, caption, note, children }) {
  const styles = useStyles();
  useAnnouncement(`${caption.title}. ${caption.text}`);

  return (
    <Card testID="lesson-diagram" style={styles.card}>
      <Row gap={6}>
        <Icon name="hand-left-outline" size={15} color="accent" />
        <AppText variant="overline" color="accent" style={styles.hint}>
          {hint}
        </AppText>
      </Row>
      {children}
      <View style={styles.caption}>
        <AppText testID="diagram-caption" variant="small">
          <AppText variant="smallStrong">{`${caption.title}. `}</AppText>
          {bindUnits(caption.text)}
        </AppText>
      </View>
      {note ? (
        <AppText variant="caption" color="textMuted">
          {bindUnits(note)}
        </AppText>
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.md, gap: SPACING.sm },
  hint: { flex: 1 },
  // The minimum height fits three lines, so that the lesson does not jump as the caption changes.
  caption: {
    minHeight: 84,
    padding: SPACING.md,
    borderRadius: RADIUS.inner,
    backgroundColor: colors.surfaceMuted,
  },
}));
