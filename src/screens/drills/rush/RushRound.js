import { usePreventRemove } from '@react-navigation/native';

import { MessageScreen } from '../../../components/screen/MessageScreen';
import { createRound, MAX_BACKGROUND_MS, reduceRound } from '../../../domain/rush/round';
import { scoreRound, summarizeRound } from '../../../domain/rush/score';
import { DrillDebrief } from '../results/DrillDebrief';
import { useDrillState } from '../useDrillState';
import { MachineDrawing } from './MachineDrawing';
import { PausedRound } from './PausedRound';
import { PracticeDebrief } from './PracticeDebrief';
import { RushBoard } from './RushBoard';
import { useRoundCues } from './useRoundCues';

// Tickets arrive and the round ends on whole seconds, so one render a second shows everything.
function getRenderKey(round) {
  return Math.floor(round.elapsedMs / 1000);
}

export function RushRound({ isPractice, onStartRush, onExit }) {
  const [round, dispatch] = useDrillState({
    reduce: reduceRound,
    createState: (nowMs) => createRound({ isPractice, nowMs, getRandomNumber: Math.random }),
    getRenderKey,
  });
  useRoundCues(round);
  // A drag near the edge of the screen can register as Back, which must not cost the round.
  usePreventRemove(round.status === 'running', () => dispatch({ type: 'pause' }));

  if (round.status === 'running') return <RushBoard round={round} dispatch={dispatch} />;

  if (round.status === 'paused') {
    return (
      <PausedRound round={round} onResume={() => dispatch({ type: 'resume' })} onExit={onExit} />
    );
  }

  if (round.status === 'abandoned') {
    return (
      <MessageScreen
        barTitle="Rush simulator"
        drawing={<MachineDrawing />}
        icon="walk"
        title="The queue went home"
        message={`You were away for more than ${MAX_BACKGROUND_MS / 1000} seconds, so this round ended without a score.`}
        actionLabel="Start a new rush"
        onAction={onStartRush}
      />
    );
  }

  const detail = summarizeRound(round);
  if (isPractice) {
    return <PracticeDebrief errors={detail.errors} onStartRush={onStartRush} onExit={onExit} />;
  }
  return (
    <DrillDebrief
      title="Rush simulator"
      outcome={{ tool: 'rush', score: scoreRound(detail), detail }}
      onReplay={onStartRush}
      onExit={onExit}
    />
  );
}
