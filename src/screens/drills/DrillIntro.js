import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { IllustratedHero } from '../../components/IllustratedHero';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Screen } from '../../components/screen/Screen';
import { SectionHeader } from '../../components/SectionHeader';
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
      <IllustratedHero overline={bestResult ? 'Your best' : 'No score yet'} drawing={drawing}>
        {bestResult ? (
          <BestScore result={bestResult} />
        ) : (
          <AppText variant="heading">{tagline}</AppText>
        )}
      </IllustratedHero>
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
