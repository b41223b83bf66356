import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { Screen } from '../../components/screen/Screen';
import { SPACING } from '../../constants/theme';
import { PRIVACY, TERMS } from './documents';

function DocumentScreen({ title, headline, sections }) {
  return (
    <Screen title={title}>
      <AppText variant="title">{headline}</AppText>
      {sections.map((section) => (
        <Card key={section.title}>
          <Row gap={SPACING.md}>
            <IconBadge name={section.icon} size={36} />
            <AppText variant="heading" role="heading" style={styles.title}>
              {section.title}
            </AppText>
          </Row>
          <AppText color="textMuted" selectable>
            {section.text}
          </AppText>
        </Card>
      ))}
    </Screen>
  );
}

export function TermsScreen() {
  return <DocumentScreen {...TERMS} />;
}

export function PrivacyScreen() {
  return <DocumentScreen {...PRIVACY} />;
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
