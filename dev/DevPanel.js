import { useFonts } from 'expo-font';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FONT_ASSETS } from '../src/constants/fonts';
import { AppText } from '../src/components/AppText';
import { Button } from '../src/components/Button';
import { ChipGroup } from '../src/components/ChipGroup';
import { SectionHeader } from '../src/components/SectionHeader';
import { LIGHT_COLORS, PAGE_MARGIN, SPACING } from '../src/constants/theme';
import { BILLING_MODES } from './fakeBilling';
import { SCENARIO_NAMES } from './scenarios';

const createOptions = (values) => values.map((value) => ({ value, label: value }));
const SCENARIO_OPTIONS = [{ value: null, label: 'Keep my data' }, ...createOptions(SCENARIO_NAMES)];

export function DevPanel({ billingMode, onApply }) {
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  const [billing, setBilling] = useState(billingMode);
  const [scenario, setScenario] = useState(null);
  if (!areFontsLoaded) return null;

  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <AppText variant="display">Dev panel</AppText>
      <SectionHeader title="Billing" />
      <ChipGroup
        label="Billing"
        options={createOptions(BILLING_MODES)}
        value={billing}
        onChange={setBilling}
      />
      <SectionHeader title="Scenario" detail="Replaces all saved data" />
      <ChipGroup
        label="Scenario"
        options={SCENARIO_OPTIONS}
        value={scenario}
        onChange={setScenario}
      />
      <Button
        label="Open the app"
        onPress={() => onApply({ billing: billing === billingMode ? null : billing, scenario })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: LIGHT_COLORS.background },
  content: { gap: SPACING.lg, padding: PAGE_MARGIN, paddingTop: 72 },
});
