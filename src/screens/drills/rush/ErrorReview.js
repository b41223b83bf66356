import { LessonLinkRow } from '../../../components/LessonLinkRow';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { RUSH_DRINKS } from '../../../domain/rush/menu';
import { groupErrorsByRule } from '../../../domain/rush/score';
import { formatCount } from '../../../domain/text/formatCount';
import { RuleCard } from './RuleCard';

export function ErrorReview({ errors }) {
  return (
    <>
      {errors.length > 0 && <SectionHeader title="What to work on" />}
      {groupErrorsByRule(errors).map(({ ruleId, errorCount, drinkIds }) => {
        const drinkNames = drinkIds.map((drinkId) => RUSH_DRINKS[drinkId].name).join(', ');
        const note = `${formatCount(errorCount, 'error')} · ${drinkNames}`;
        return <RuleCard key={ruleId} ruleId={ruleId} note={note} />;
      })}
      <ListCard>
        <LessonLinkRow lessonId="order-sequencing" />
      </ListCard>
    </>
  );
}
