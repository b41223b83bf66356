import { MessageScreen } from '../../../components/screen/MessageScreen';
import { getJugState } from '../../../domain/steaming/jugState';
import { createRun, getPendingMarkId, reduceRun } from '../../../domain/steaming/run';
import { scoreRun } from '../../../domain/steaming/score';
import { DrillDebrief } from '../results/DrillDebrief';
import { useDrillState } from '../useDrillState';
import { IdleJugDrawing } from './IdleJugDrawing';
import { SteamingBoard } from './SteamingBoard';

function getRenderKey(run) {
  return `${getPendingMarkId(run.markTimesMs)}/${getJugState(run).temperatureC}`;
}

export function SteamingRun({ settings, onReplay, onExit }) {
  const [run, dispatch] = useDrillState({
    reduce: reduceRun,
    createState: (nowMs) => createRun({ ...settings, nowMs }),
    getRenderKey,
  });

  if (run.status === 'running') {
    return <SteamingBoard run={run} onMark={() => dispatch({ type: 'mark' })} onExit={onExit} />;
  }

  if (run.status === 'discarded') {
    return (
      <MessageScreen
        barTitle="Steaming trainer"
        drawing={<IdleJugDrawing />}
        icon="hand-left"
        title="Milk doesn't wait"
        message="You stepped away mid-jug, so that one wasn't scored."
        actionLabel="Start a fresh jug"
        onAction={onReplay}
      />
    );
  }

  const detail = { ...settings, markTimesMs: run.markTimesMs };
  return (
    <DrillDebrief
      title="Steaming trainer"
      outcome={{ tool: 'steam', score: scoreRun(run).score, detail }}
      onReplay={onReplay}
      onExit={onExit}
    />
  );
}
