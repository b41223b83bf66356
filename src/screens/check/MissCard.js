import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { bindUnits } from '../../domain/text/bindUnits';
import { LessonLink } from './LessonLink';

function AnswerLine({ label, text, icon, color, variant }) {
  return (
    <Row accessible role="group" aria-label={`${label}: ${text}`} style={styles.line}>
      <Icon name={icon} color={color} />
      <AppText variant={variant} color={color} style={styles.text}>
        {bindUnits(text)}
      </AppText>
    </Row>
  );
}

export function MissCard({ question, answer }) {
  return (
    <Card>
      <AppText variant="bodyStrong">{bindUnits(question.prompt)}</AppText>
      <AnswerLine
        label="Your answer"
        text={question.options[answer]}
        icon="close-circle"
        color="danger"
        variant="small"
      />
      <AnswerLine
        label="Right answer"
        text={question.options[question.correctIndex]}
        icon="checkmark-circle"
        color="success"
        variant="smallStrong"
      />
      <AppText variant="small" color="textMuted">
        {bindUnits(question.explanation)}
      </AppText>
      <LessonLink lessonId={question.lessonId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
