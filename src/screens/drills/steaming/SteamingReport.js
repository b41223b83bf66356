import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { LessonLinkRow } from '../../../components/LessonLinkRow';
import { ListCard } from '../../../components/ListCard';
import { formatDecimal } from '../../../domain/numbers/decimal';
import { getAdvice } from '../../../domain/steaming/feedback';
import { COLD_LIMIT_C, SCALDING_LIMIT_C } from '../../../domain/steaming/milk';
import { CAPPED_SCORE, scoreRun } from '../../../domain/steaming/score';
import { DrillScoreCard } from '../results/DrillScoreCard';
import { formatSteamingSettings } from '../results/formatResult';
import { GradeRow } from './GradeRow';

const TITLES = ['Start a fresh jug', 'Getting there', 'Smooth and sweet', 'Glossy as wet paint'];
const LESSON_IDS_BY_MARK_ID = { steamOff: 'milk-temperature', wipe: 'milk-hygiene' };
const CAP_TEXT = `Milk under ${COLD_LIMIT_C} °C, or at ${SCALDING_LIMIT_C} °C or more, scores ${CAPPED_SCORE} at most.`;

function getMessage(detail, { temperatureC, isSpoiled }) {
  const finishText = `Finished at ${formatDecimal(temperatureC, 1)} °C`;
  const runText = `${formatSteamingSettings(detail)} · ${finishText}`;
  return isSpoiled ? `${runText}\n${CAP_TEXT}` : runText;
}

export function SteamingReport({ result }) {
  const summary = scoreRun(result.detail);
  const advice = getAdvice(summary, result.detail.mode);

  return (
    <>
      <DrillScoreCard
        result={result}
        titles={TITLES}
        message={getMessage(result.detail, summary)}
      />
      <Card accessible>
        <AppText variant="overline" color="accent">
          {advice.markId ? 'One thing to work on' : 'What next'}
        </AppText>
        <AppText>{advice.text}</AppText>
      </Card>
      <ListCard>
        {summary.grades.map((grade) => (
          <GradeRow key={grade.markId} grade={grade} />
        ))}
      </ListCard>
      <ListCard>
        <LessonLinkRow lessonId={LESSON_IDS_BY_MARK_ID[advice.markId] ?? 'steaming-technique'} />
      </ListCard>
    </>
  );
}
