import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { SPACING } from '../../constants/theme';
import { ReplyBubble } from './Bubbles';
import { COVERED_TOPICS } from './suggestions';

export const REFUSAL_TITLE = 'Not covered in the curriculum';

export function Refusal({ onAsk }) {
  return (
    <>
      <ReplyBubble>
        <Row gap={SPACING.md}>
          <IconBadge name="book-outline" />
          <AppText variant="heading" role="heading" style={styles.title}>
            {REFUSAL_TITLE}
          </AppText>
        </Row>
        <AppText color="textMuted">
          No lesson answers that, and a guess could steer you wrong. Try other words, or pick a
          topic below.
        </AppText>
      </ReplyBubble>
      <AppText variant="caption" color="textMuted">
        Topics that are covered
      </AppText>
      <Row canWrap>
        {COVERED_TOPICS.map((topic) => (
          <Chip key={topic} label={topic} onPress={() => onAsk(topic)} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
