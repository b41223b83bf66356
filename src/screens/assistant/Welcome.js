import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Seal } from '../../components/Seal';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../constants/theme';
import { LESSONS } from '../../curriculum/outline';
import { SUGGESTED_QUESTIONS } from './suggestions';

export function Welcome({ onAsk }) {
  return (
    <>
      <HeroCard style={styles.hero}>
        <Seal size={64} />
        <View style={styles.text}>
          <AppText variant="heading">Ask in your own words</AppText>
          <AppText variant="small" color="textMuted">
            {`Every answer comes from one of the ${LESSONS.length} lessons. It works offline, and questions aren't saved.`}
          </AppText>
        </View>
      </HeroCard>
      <SectionHeader title="Try asking" />
      <ListCard>
        {SUGGESTED_QUESTIONS.map(({ icon, question }) => (
          <ListRow
            key={question}
            aria-label={question}
            icon={icon}
            title={question}
            onPress={() => onAsk(question)}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: SPACING.xs },
});
