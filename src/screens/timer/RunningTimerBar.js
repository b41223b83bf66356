import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AlwaysDark } from '../../components/AlwaysDark';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ProgressRing } from '../../components/ProgressRing';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { FIXED_COLORS, PAGE_MARGIN, SPACING } from '../../constants/theme';
import { useTimerSelector, useTimerStore } from '../../context/timer';
import { BREW_METHODS } from '../../domain/recipe/brewMethods';
import { getReadout } from '../../domain/timer/readout';
import { resetTimer } from '../../domain/timer/timer';
import { useRingProgress } from './useRingProgress';

const ICON_BY_STATUS = { running: 'cafe', paused: 'pause', finished: 'checkmark' };

function BarReadout() {
  const method = useTimerSelector((timer) => timer.recipe.method);
  const { label, timeText, instruction, targetText } = useTimerSelector(getReadout);
  return (
    <>
      <View style={styles.fill}>
        <AppText variant="smallStrong">{`${BREW_METHODS[method].title} · ${label}`}</AppText>
        <AppText variant="caption" color="textMuted">
          {[instruction, targetText].filter(Boolean).join(' ')}
        </AppText>
      </View>
      <AppText variant="number" color="accent" maxFontSizeMultiplier={1.2}>
        {timeText}
      </AppText>
    </>
  );
}

function ActiveBar({ status }) {
  const navigation = useNavigation();
  const timerStore = useTimerStore();
  const progress = useRingProgress();
  const isFinished = status === 'finished';

  return (
    <Row style={styles.bar}>
      <Touchable
        aria-label="Open brew timer"
        onPress={() => navigation.navigate('Timer')}
        style={styles.link}
      >
        <ProgressRing progress={progress} size={36} strokeWidth={3}>
          <Icon name={ICON_BY_STATUS[status]} size={16} color="accent" />
        </ProgressRing>
        <BarReadout />
        {!isFinished && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Touchable>
      {isFinished && (
        <IconButton
          icon="close"
          label="Dismiss timer"
          variant="plain"
          onPress={() => timerStore.dispatch(resetTimer)}
        />
      )}
    </Row>
  );
}

/** Sits above the tab bar while there is a brew, and leads back to it. */
export function RunningTimerBar() {
  const status = useTimerSelector((timer) => timer.status);
  if (status === 'idle') return null;
  return (
    <AlwaysDark>
      <ActiveBar status={status} />
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: PAGE_MARGIN,
    paddingRight: SPACING.md,
    backgroundColor: FIXED_COLORS.heroStart,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  fill: { flex: 1 },
});
