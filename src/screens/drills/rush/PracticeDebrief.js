import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/screen/Screen';
import { ReplayFooter } from '../results/ReplayFooter';
import { ErrorReview } from './ErrorReview';
import { MachineDrawing } from './MachineDrawing';

export function PracticeDebrief({ errors, onStartRush, onExit }) {
  return (
    <Screen
      title="Rush simulator"
      footer={<ReplayFooter replayLabel="Start rush" onReplay={onStartRush} onExit={onExit} />}
    >
      <EmptyState
        drawing={<MachineDrawing />}
        icon="checkmark"
        title="Warmed up"
        message={
          errors.length === 0
            ? 'Every ticket right the first time. Now do it against the clock.'
            : 'Every ticket is out. Look over the rules below, then open the doors.'
        }
      />
      <ErrorReview errors={errors} />
    </Screen>
  );
}
