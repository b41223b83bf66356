import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LetterBadge } from '../../components/LetterBadge';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../constants/theme';

/** `steps` is `[{ title, text }]`. */
export function HowTo({ steps }) {
  return (
    <>
      <SectionHeader title="How it works" />
      <Card>
        {steps.map(({ title, text }, index) => (
          <Row key={title} gap={SPACING.md} style={styles.step}>
            <LetterBadge text={index + 1} />
            <View style={styles.body}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="small" color="textMuted">
                {text}
              </AppText>
            </View>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  body: { flex: 1 },
});
