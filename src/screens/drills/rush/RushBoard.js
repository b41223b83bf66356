import { ScrollView } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PAGE_CONTENT_STYLE, Screen } from '../../../components/screen/Screen';
import { RUSH_DRINKS } from '../../../domain/rush/menu';
import { getActiveTicket } from '../../../domain/rush/queue';
import { getStreakLength } from '../../../domain/rush/score';
import { useIsCompact } from '../useIsCompact';
import { AttemptErrors } from './AttemptErrors';
import { MachineDrawing } from './MachineDrawing';
import { RoundHeader } from './RoundHeader';
import { RoundTally } from './RoundTally';
import { StepList } from './StepList';
import { TicketRail } from './TicketRail';

function ClearQueue({ attempts }) {
  const streakLength = getStreakLength(attempts);
  return (
    <ScrollView contentContainerStyle={PAGE_CONTENT_STYLE}>
      <EmptyState
        drawing={<MachineDrawing />}
        icon="checkmark"
        title="Queue clear"
        message={streakLength > 1 ? `${streakLength} clean in a row. Stay ready.` : 'Stay ready.'}
      />
    </ScrollView>
  );
}

function getFooterButtonProps({ isReviewingErrors, isPractice }, ticket, dispatch) {
  if (isReviewingErrors) {
    const label = isPractice ? 'Fix it' : 'Got it';
    return { label, variant: 'secondary', onPress: () => dispatch({ type: 'dismiss' }) };
  }
  return { label: 'Serve', disabled: !ticket, onPress: () => dispatch({ type: 'serve' }) };
}

export function RushBoard({ round, dispatch }) {
  const isCompact = useIsCompact();
  const ticket = getActiveTicket(round);
  const failedAttempt = round.isReviewingErrors ? round.attempts.at(-1) : null;
  const drinkName = RUSH_DRINKS[(failedAttempt ?? ticket)?.drinkId]?.name;
  const isSequencing = Boolean(ticket) && !failedAttempt;
  // On a short screen, seven cards fit only without the tally above them.
  const isTallyVisible = !(isCompact && isSequencing);

  return (
    <Screen
      isScrollable={false}
      footer={<Button isLarge {...getFooterButtonProps(round, ticket, dispatch)} />}
    >
      <RoundHeader round={round} onPause={() => dispatch({ type: 'pause' })} />
      <TicketRail
        round={round}
        activeNumber={isSequencing ? ticket.number : null}
        isCompact={isCompact}
        onSelect={(ticketNumber) => dispatch({ type: 'select', ticketNumber })}
      />
      {isTallyVisible && <RoundTally title={drinkName ?? 'Morning rush'} round={round} />}
      {failedAttempt && <AttemptErrors attempt={failedAttempt} />}
      {!failedAttempt && !ticket && <ClearQueue attempts={round.attempts} />}
      {isSequencing && (
        <StepList
          key={ticket.number}
          ticketNumber={ticket.number}
          drinkId={ticket.drinkId}
          stepIds={ticket.stepIds}
          isCompact={isCompact}
          dispatch={dispatch}
        />
      )}
    </Screen>
  );
}
