import { useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { Screen } from '../../components/screen/Screen';
import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/theme';
import { bindUnits } from '../../domain/text/bindUnits';
import { AnswerOption } from './AnswerOption';

const OPTION_LETTERS = ['A', 'B', 'C', 'D'];

function getVerdict(question, optionIndex, answer) {
  if (optionIndex === question.correctIndex) return 'right';
  return optionIndex === answer ? 'wrong' : null;
}

/** One question with its options. `answer` and `optionOrder` hold authored indexes. */
export function QuestionPage({
  title,
  pageIndex,
  pageCount,
  question,
  optionOrder,
  answer,
  isRevealed = false,
  onAnswer,
  footer,
  children,
}) {
  const styles = useStyles();
  const scrollRef = useRef(null);

  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(question.prompt);
  }, [question]);

  useEffect(() => {
    if (!isRevealed) return undefined;
    // The feedback in `children` is laid out by the next frame.
    const frameId = requestAnimationFrame(() => scrollRef.current.scrollToEnd());
    return () => cancelAnimationFrame(frameId);
  }, [isRevealed]);

  return (
    <Screen title={title} backIcon="close" scrollRef={scrollRef} footer={footer}>
      <Row gap={SPACING.xs}>
        {Array.from({ length: pageCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= pageIndex && styles.reachedSegment]} />
        ))}
      </Row>
      <AppText
        variant="overline"
        color="accent"
        style={styles.overline}
      >{`Question ${pageIndex + 1} of ${pageCount}`}</AppText>
      <AppText variant="title" role="heading" style={styles.prompt}>
        {bindUnits(question.prompt)}
      </AppText>
      <View role="radiogroup" aria-label="Answers" style={styles.options}>
        {optionOrder.map((optionIndex, displayIndex) => (
          <AnswerOption
            key={displayIndex}
            letter={OPTION_LETTERS[displayIndex]}
            text={question.options[optionIndex]}
            isSelected={optionIndex === answer}
            verdict={isRevealed ? getVerdict(question, optionIndex, answer) : null}
            disabled={isRevealed}
            onPress={() => onAnswer(optionIndex)}
          />
        ))}
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { flex: 1, height: 5, borderRadius: RADIUS.full, backgroundColor: colors.track },
  reachedSegment: { backgroundColor: colors.accent },
  overline: { marginTop: SPACING.xs },
  prompt: { fontSize: 22, lineHeight: 29, marginBottom: SPACING.xs },
  options: { gap: SPACING.md },
}));
