import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/screen/Screen';
import { getQueuedTickets, getRemainingSeconds } from '../../../domain/rush/queue';
import { formatCount } from '../../../domain/text/formatCount';
import { TicketsDrawing } from './TicketsDrawing';

function formatStatus(round) {
  const queueText = `${formatCount(getQueuedTickets(round).length, 'ticket')} waiting`;
  if (round.isPractice) return `${queueText}. Take your time.`;
  const timeText = formatCount(getRemainingSeconds(round), 'second');
  return `${timeText} left and ${queueText}. A round that you end early isn't scored.`;
}

/** Hides the cards, so that a pause gives no extra time to plan. */
export function PausedRound({ round, onResume, onExit }) {
  return (
    <Screen
      title="Rush simulator"
      footer={
        <ButtonRow>
          <Button label="End round" variant="secondary" isLarge onPress={onExit} />
          <Button label="Resume" isLarge onPress={onResume} />
        </ButtonRow>
      }
    >
      <EmptyState
        drawing={<TicketsDrawing />}
        icon="pause"
        title="Paused"
        message={formatStatus(round)}
      />
    </Screen>
  );
}
