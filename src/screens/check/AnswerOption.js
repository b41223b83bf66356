import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { LetterBadge } from '../../components/LetterBadge';
import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/theme';
import { bindUnits } from '../../domain/text/bindUnits';

const BADGES_BY_VERDICT = {
  right: { name: 'checkmark', background: 'success' },
  wrong: { name: 'close', background: 'danger' },
};

/** A radio button. `verdict` is 'right' or 'wrong' once the answer is revealed, or null. */
export function AnswerOption({ letter, text, isSelected, verdict, ...props }) {
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-label={verdict ? `${text}, ${verdict} answer` : text}
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected, styles[verdict]]}
      {...props}
    >
      {verdict ? (
        <IconBadge {...BADGES_BY_VERDICT[verdict]} size={34} color="surface" />
      ) : (
        <LetterBadge text={letter} isFilled={isSelected} />
      )}
      <AppText style={styles.text}>{bindUnits(text)}</AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    borderWidth: 1.5,
  },
  selected: { borderColor: colors.primary },
  right: { borderColor: colors.success, backgroundColor: colors.successMuted },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerMuted },
  text: { flex: 1 },
}));
