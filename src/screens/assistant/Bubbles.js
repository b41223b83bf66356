import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/theme';

export function QuestionBubble({ text }) {
  const styles = useStyles();
  return (
    <View style={styles.question}>
      <AppText color="onPrimary">{text}</AppText>
    </View>
  );
}

export function ReplyBubble({ children }) {
  const styles = useStyles();
  return <Card style={styles.reply}>{children}</Card>;
}

const useStyles = createThemedStyles((colors) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: 6,
    backgroundColor: colors.primary,
  },
  reply: { borderBottomLeftRadius: 6 },
}));
