import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../context/services';
import { useTimerSelector, useTimerStore } from '../../context/timer';
import { getShotSeconds } from '../../domain/shots/shotTime';
import {
  isOpenEnded,
  pauseTimer,
  resetTimer,
  skipStage,
  startTimer,
  stopTimer,
} from '../../domain/timer/timer';

const SIDE_BUTTON_SIZE = 64;

// The action ids of the left, main and right buttons in each status.
const FILTER_LAYOUTS = {
  idle: [null, 'start', null],
  running: ['reset', 'pause', 'skip'],
  paused: ['reset', 'resume', 'skip'],
  finished: ['reset', 'restart', null],
};
const ESPRESSO_LAYOUTS = {
  idle: [null, 'start', null],
  running: ['reset', 'stop', 'pause'],
  paused: ['reset', 'stop', 'resume'],
  finished: ['reset', 'logShot', null],
};

function useTimerActions() {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const timerStore = useTimerStore();

  function runCommand(command) {
    haptics.playSelection();
    timerStore.dispatch(command);
  }

  function logShot() {
    const { recipe, elapsedMs } = timerStore.getTimer();
    navigation.navigate('ShotForm', { recipe, seconds: getShotSeconds(elapsedMs) });
  }

  function stopShot() {
    if (timerStore.dispatch(stopTimer).status === 'finished') logShot();
  }

  return {
    start: { label: 'Start', icon: 'play', onPress: () => runCommand(startTimer) },
    resume: { label: 'Resume', icon: 'play', onPress: () => runCommand(startTimer) },
    restart: { label: 'Brew again', icon: 'play', onPress: () => runCommand(startTimer) },
    pause: { label: 'Pause', icon: 'pause', onPress: () => runCommand(pauseTimer) },
    reset: { label: 'Reset', icon: 'refresh', onPress: () => runCommand(resetTimer) },
    skip: { label: 'Skip stage', icon: 'play-skip-forward', onPress: () => runCommand(skipStage) },
    stop: { label: 'Stop', icon: 'stop', onPress: stopShot },
    logShot: { label: 'Log this shot', icon: 'create-outline', onPress: logShot },
  };
}

export function TimerControls() {
  const actions = useTimerActions();
  const [leftId, mainId, rightId] = useTimerSelector(
    (timer) => (isOpenEnded(timer) ? ESPRESSO_LAYOUTS : FILTER_LAYOUTS)[timer.status]
  );

  return (
    <Row canWrap>
      {leftId && <IconButton size={SIDE_BUTTON_SIZE} {...actions[leftId]} />}
      <Button isLarge style={styles.mainButton} {...actions[mainId]} />
      {rightId && <IconButton size={SIDE_BUTTON_SIZE} {...actions[rightId]} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  mainButton: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
