import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { PAGE_CONTENT_STYLE } from '../../../components/screen/Screen';
import { SPACING } from '../../../constants/theme';
import { RUSH_DRINKS, STEPS } from '../../../domain/rush/menu';
import { RULES } from '../../../domain/rush/rules';
import { RuleCard } from './RuleCard';

function Solution({ drinkId, emphasizedStepIds }) {
  return (
    <Card accessible style={styles.solution}>
      <AppText variant="overline" color="accent">
        An order that works
      </AppText>
      {RUSH_DRINKS[drinkId].stepIds.map((stepId, index) => {
        const isEmphasized = emphasizedStepIds.includes(stepId);
        return (
          <Row key={stepId}>
            <Icon
              name={STEPS[stepId].icon}
              size={18}
              color={isEmphasized ? 'accent' : 'textMuted'}
            />
            <AppText
              variant={isEmphasized ? 'smallStrong' : 'small'}
              color={isEmphasized ? 'text' : 'textMuted'}
              style={styles.label}
            >
              {`${index + 1}. ${STEPS[stepId].label}`}
            </AppText>
          </Row>
        );
      })}
    </Card>
  );
}

/** The rules that `attempt` violated and, if its steps were out of order, a valid order. */
export function AttemptErrors({ attempt: { drinkId, ruleIds } }) {
  const stepIds = ruleIds.flatMap((ruleId) => RULES[ruleId].stepIds ?? []);
  return (
    <ScrollView contentContainerStyle={PAGE_CONTENT_STYLE}>
      {ruleIds.map((ruleId) => (
        <RuleCard key={ruleId} ruleId={ruleId} />
      ))}
      {stepIds.length > 0 && <Solution drinkId={drinkId} emphasizedStepIds={stepIds} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  solution: { gap: SPACING.sm },
  label: { flex: 1 },
});
