import { IntroCard } from '../../components/IntroCard';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { LESSONS } from '../../curriculum/outline';
import { SUGGESTED_QUESTIONS } from './suggestions';

export function Welcome({ onAsk }) {
  return (
    <>
      <IntroCard
        icon="chatbubbles-outline"
        title="Ask in your own words"
        text={`Answers come from the ${LESSONS.length} lessons, offline. Questions aren't saved.`}
      />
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
