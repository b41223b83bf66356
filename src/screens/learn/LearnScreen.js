import { CertificateRow } from '../../components/CertificateRow';
import { Deferred } from '../../components/Deferred';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { TabHeader } from '../../components/screen/TabHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { MODULES } from '../../curriculum/outline';
import { getNextStep } from '../../domain/learning/nextStep';
import { formatCount } from '../../domain/text/formatCount';
import { useCourseProgress } from '../../hooks/useCourseProgress';
import { useDuePracticeItems } from '../../hooks/useDuePracticeItems';
import { useIsPro } from '../../hooks/useEntitlement';
import { ContinueCard } from './ContinueCard';
import { ModuleCard } from './ModuleCard';
import { WelcomeCard } from './WelcomeCard';

// The module cards that fit on a phone below the welcome card.
const INITIAL_CARD_COUNT = 4;

function PracticeCard({ onPress }) {
  const dueCount = useDuePracticeItems().length;
  if (dueCount === 0) return null;
  return (
    <ListCard>
      <ListRow
        icon="repeat"
        title={`${formatCount(dueCount, 'question')} to practice`}
        subtitle="Ones you missed, due today"
        onPress={onPress}
      />
    </ListCard>
  );
}

export function LearnScreen({ navigation }) {
  const { moduleSummaries, doneCount, passedCount, records } = useCourseProgress();
  const isPro = useIsPro();
  const moduleCards = moduleSummaries.map((summary) => (
    <ModuleCard key={summary.module.id} {...summary} isLocked={summary.module.isPro && !isPro} />
  ));

  return (
    <Screen>
      <TabHeader overline="Demitasse barista school" title="Learn" />
      {records.length === 0 && passedCount === 0 ? (
        <WelcomeCard />
      ) : (
        <ContinueCard step={getNextStep(moduleSummaries, records)} doneCount={doneCount} />
      )}
      <PracticeCard onPress={() => navigation.navigate('Practice')} />
      <SectionHeader
        title="Your course"
        detail={`${passedCount} of ${MODULES.length} modules passed`}
      />
      {moduleCards.slice(0, INITIAL_CARD_COUNT)}
      <Deferred>
        {moduleCards.slice(INITIAL_CARD_COUNT)}
        <ListCard>
          <CertificateRow passedCount={passedCount} />
        </ListCard>
      </Deferred>
    </Screen>
  );
}
