import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CueFlash } from '../../../components/CueFlash';
import { Screen } from '../../../components/screen/Screen';
import { getJugState } from '../../../domain/steaming/jugState';
import { getPendingMarkId } from '../../../domain/steaming/run';
import { formatSteamingSettings } from '../results/formatResult';
import { useIsCompact } from '../useIsCompact';
import { getInstruction } from './instructions';
import { JugDrawing } from './JugDrawing';
import { MarkButton } from './MarkButton';
import { MarkProgress } from './MarkProgress';
import { RhythmBar } from './RhythmBar';
import { TemperatureGauge } from './TemperatureGauge';

export function SteamingBoard({ run, onMark, onExit }) {
  const isCompact = useIsCompact();
  const flashRef = useRef(null);
  const pendingMarkId = getPendingMarkId(run.markTimesMs);
  const jugState = getJugState(run);
  const { title, text } = getInstruction(run);
  const align = isCompact ? 'left' : 'center';

  useEffect(() => {
    if (pendingMarkId !== 'purge') flashRef.current.flash();
    AccessibilityInfo.announceForAccessibility(text);
  }, [pendingMarkId, text]);

  const footer = (
    <>
      <RhythmBar run={run} />
      <MarkButton markId={pendingMarkId} onMark={onMark} />
    </>
  );

  return (
    <View style={styles.fill}>
      <Screen title={formatSteamingSettings(run)} backIcon="close" onBack={onExit} footer={footer}>
        <MarkProgress run={run} />
        <View style={[styles.scene, isCompact && styles.compactScene]}>
          <View style={isCompact && styles.compactInstruction}>
            <AppText variant={isCompact ? 'heading' : 'display'} role="heading" align={align}>
              {title}
            </AppText>
            <AppText variant={isCompact ? 'small' : 'body'} color="textMuted" align={align}>
              {text}
            </AppText>
          </View>
          <View style={styles.jug}>
            <JugDrawing pendingMarkId={pendingMarkId} {...jugState} />
          </View>
        </View>
        <TemperatureGauge temperatureC={jugState.temperatureC} isByFeel={run.mode === 'feel'} />
      </Screen>
      <CueFlash ref={flashRef} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scene: { flexGrow: 1 },
  compactScene: { flexDirection: 'row' },
  compactInstruction: { width: '52%', justifyContent: 'center' },
  jug: { flexGrow: 1, minHeight: 96 },
});
