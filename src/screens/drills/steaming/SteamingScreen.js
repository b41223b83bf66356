import { useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { getVariantKey } from '../../../domain/drills/results';
import { STEAMING_DRINKS, STEAMING_MODES } from '../../../domain/steaming/marks';
import { useToolInputs } from '../../../hooks/useToolInputs';
import { steamingSettingsSchema } from '../../../storage/models/drillResult';
import { DrillIntro } from '../DrillIntro';
import { JugDrawing } from './JugDrawing';
import { SteamingRun } from './SteamingRun';

const HOW_TO_STEPS = [
  {
    title: 'Tap five times, on the beat',
    text: 'Purge, steam on, start rolling, steam off, wipe. Tap as each marker reaches the line.',
  },
  {
    title: 'Follow the pulses',
    text: 'Quick and light while you stretch, slow and firm while you roll.',
  },
  {
    title: 'Stop at 60 °C',
    text: 'The milk is simulated: it starts at 5 °C and gains 2.5 °C a second. Your own machine will differ.',
  },
];

const MODE_DESCRIPTIONS = {
  guided: 'with markers to follow',
  feel: 'counting the pulses yourself',
};

function createOptions(itemsById) {
  return Object.entries(itemsById).map(([value, { name }]) => ({ value, label: name }));
}

export function SteamingScreen() {
  const [runIndex, setRunIndex] = useState(null);
  const [settings, setSettings] = useToolInputs('steaming', {
    schema: steamingSettingsSchema,
    defaultInputs: { drinkId: 'latte', mode: 'guided' },
  });
  const { stretchMs } = STEAMING_DRINKS[settings.drinkId];

  if (runIndex !== null) {
    return (
      <SteamingRun
        key={runIndex}
        settings={settings}
        onReplay={() => setRunIndex(runIndex + 1)}
        onExit={() => setRunIndex(null)}
      />
    );
  }

  return (
    <DrillIntro
      title="Steaming trainer"
      tool="steam"
      variantKey={getVariantKey({ tool: 'steam', detail: settings })}
      tagline="Stretch, roll, stop."
      drawing={<JugDrawing pendingMarkId="steamOff" stretchMs={stretchMs} temperatureC={60} />}
      steps={HOW_TO_STEPS}
      footer={<Button label="Start" icon="play" isLarge onPress={() => setRunIndex(0)} />}
    >
      <SegmentedControl
        label="Drink"
        options={createOptions(STEAMING_DRINKS)}
        value={settings.drinkId}
        onChange={(drinkId) => setSettings({ ...settings, drinkId })}
      />
      <SegmentedControl
        label="Mode"
        options={createOptions(STEAMING_MODES)}
        value={settings.mode}
        onChange={(mode) => setSettings({ ...settings, mode })}
      />
      <AppText variant="small" color="textMuted" align="center">
        {`Stretch for ${stretchMs / 1000} s, ${MODE_DESCRIPTIONS[settings.mode]}.`}
      </AppText>
    </DrillIntro>
  );
}
