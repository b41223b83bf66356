import { RecordList } from '../../../components/RecordList';
import { Screen } from '../../../components/screen/Screen';
import { useTimerStore } from '../../../context/timer';
import { selectMethod } from '../../../domain/timer/timer';
import { useModelData } from '../../../hooks/useCollection';
import { shotRecordModel } from '../../../storage/models/shotRecord';
import { ShotChart } from './ShotChart';
import { ShotDrawing } from './ShotDrawing';
import { getShotRowProps } from './shotRow';

export function ShotLogScreen({ navigation }) {
  const shots = useModelData(shotRecordModel);
  const timerStore = useTimerStore();

  function openEspressoTimer() {
    timerStore.dispatch((timer) =>
      timer.status === 'idle' ? selectMethod(timer, 'espresso') : timer
    );
    navigation.popTo('Timer');
  }

  return (
    <Screen title="Shot log" isScrollable={false}>
      <RecordList
        model={shotRecordModel}
        header={<ShotChart shots={shots} />}
        getRowProps={(shot) => ({
          ...getShotRowProps(shot),
          onPress: () => navigation.navigate('Shot', { shotId: shot.id }),
        })}
        getDeletePrompt={() => ({ title: 'Delete this shot?' })}
        emptyState={{
          drawing: <ShotDrawing />,
          title: 'No shots yet',
          message: 'Time an espresso, say how it tastes and get one change to try next.',
          actionLabel: 'Time a shot',
          onAction: openEspressoTimer,
        }}
      />
    </Screen>
  );
}
