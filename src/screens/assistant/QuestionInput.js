import { useState } from 'react';
import { TextInput } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { FONTS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/theme';
import { findQuestionProblem, MAX_QUESTION_LENGTH } from '../../domain/assistant/answerQuestion';
import { useFieldFocus } from '../../hooks/useFieldFocus';

const LABEL = 'Ask about coffee';

const MESSAGES_BY_PROBLEM = {
  empty: 'Type a question first. A few words are enough.',
  noWords: 'Try it in words, like “why is my shot sour”.',
  tooLong: `That's a long one. Keep it to ${MAX_QUESTION_LENGTH} characters.`,
};

/** Keeps its text to itself, so that a keystroke does not re-render the answer. */
export function QuestionInput({ onAsk }) {
  const styles = useStyles();
  const { frameProps, inputProps } = useFieldFocus();
  const [{ text, problem }, setState] = useState({ text: '', problem: null });

  function submitQuestion() {
    const nextProblem = findQuestionProblem(text);
    setState({ text: nextProblem ? text : '', problem: nextProblem });
    if (!nextProblem) onAsk(text.trim());
  }

  return (
    <>
      {problem ? <Notice message={MESSAGES_BY_PROBLEM[problem]} isAnnounced /> : null}
      <Row style={[styles.frame, frameProps.isFocused && styles.focused]}>
        <TextInput
          {...inputProps}
          aria-label={LABEL}
          placeholder={LABEL}
          value={text}
          onChangeText={(nextText) => setState({ text: nextText, problem: null })}
          onSubmitEditing={submitQuestion}
          returnKeyType="send"
          style={styles.input}
        />
        <IconButton icon="arrow-up" label="Ask" variant="primary" onPress={submitQuestion} />
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.hero,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
