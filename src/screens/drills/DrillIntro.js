import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Screen } from '../../components/screen/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../constants/theme';
import { findBestResult } from '../../domain/drills/results';
import { HowTo } from './HowTo';
import { DrillStars } from './results/DrillStars';
import { formatResultSummary } from './results/formatResult';
import { getResultRowProps } from './results/getResultRowProps';
import { useDrillResults } from './results/useDrillResults';

const RECENT_RESULT_COUNT = 3;

function BestScore({ result }) {
  return (
    <>
      <AppText variant="overline" color="accent">
        Your best
      </AppText>
      <Row canWrap>
        <AppText variant="readout">{result.score}</AppText>
        <DrillStars score={result.score} size={18} />
      </Row>
      <AppText variant="small" color="textMuted">
        {formatResultSummary(result)}
      </AppText>
    </>
  );
}

/** The start screen of the drill `tool`. `tagline` stands in for a best score of `variantKey`. */
export function DrillIntro({ title, tool, variantKey, tagline, drawing, steps, footer, children }) {
  const navigation = useNavigation();
  const results = useDrillResults(tool);
  const bestResult = findBestResult(results, variantKey);
  const openHistory = () => navigation.navigate('DrillHistory', { tool });

  return (
    <Screen
      title={title}
      action={<IconButton icon="time-outline" label="All scores" onPress={openHistory} />}
      footer={footer}
    >
      <HeroCard style={styles.hero}>
        <View style={styles.heroText}>
          {bestResult ? (
            <BestScore result={bestResult} />
          ) : (
            <>
              <AppText variant="overline" color="accent">
                No score yet
              </AppText>
              <AppText variant="heading">{tagline}</AppText>
            </>
          )}
        </View>
        <View aria-hidden style={styles.drawing}>
          {drawing}
        </View>
      </HeroCard>
      {children}
      <HowTo steps={steps} />
      {results.length > 0 && (
        <>
          <SectionHeader title="Recent scores" />
          <ListCard>
            {results.slice(0, RECENT_RESULT_COUNT).map((result) => (
              <ListRow key={result.id} {...getResultRowProps(result, navigation)} />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center' },
  heroText: { flex: 1, gap: SPACING.xs },
  drawing: { width: '38%', aspectRatio: 1 },
});
