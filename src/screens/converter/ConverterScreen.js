import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { NumberField } from '../../components/NumberField';
import { PickerField } from '../../components/PickerField';
import { Row } from '../../components/Row';
import { Screen } from '../../components/screen/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { isTemperatureUnit } from '../../domain/converter/conversion';
import { CATEGORIES, UNITS } from '../../domain/converter/units';
import { CommonValues } from './CommonValues';
import { ConversionHero } from './ConversionHero';
import { useConverter } from './useConverter';

const CATEGORY_OPTIONS = Object.entries(CATEGORIES).map(([value, { label }]) => ({ value, label }));

export function ConverterScreen() {
  const scrollRef = useRef(null);
  const converter = useConverter();
  const { categoryId, fromUnitId, toUnitId, field } = converter;
  const category = CATEGORIES[categoryId];
  const unitOptions = category.unitIds.map((value) => ({ value, label: UNITS[value].name }));

  function handleCommonValue(commonValue) {
    converter.selectCommonValue(commonValue);
    scrollRef.current.scrollTo({ y: 0 });
  }

  // The decimal keypad has no minus key.
  const signKey = <Chip label="±" aria-label="Change sign" onPress={converter.toggleSign} />;

  return (
    <Screen title="Converter" scrollRef={scrollRef}>
      <SegmentedControl
        label="Category"
        options={CATEGORY_OPTIONS}
        value={categoryId}
        onChange={converter.selectCategory}
      />
      <ConversionHero
        categoryId={categoryId}
        value={field.value}
        fromUnitId={fromUnitId}
        toUnitId={toUnitId}
        result={converter.result}
      />
      <NumberField
        label="Value"
        unit={UNITS[fromUnitId].symbol}
        value={converter.text}
        errorMessage={field.isEmpty ? null : field.errorMessage}
        leading={isTemperatureUnit(fromUnitId) ? signKey : null}
        onChangeText={converter.setText}
        onStep={converter.stepValue}
      />
      <Row>
        <View key={categoryId} style={styles.units}>
          <PickerField
            label="From"
            options={unitOptions}
            value={fromUnitId}
            onChange={converter.selectFromUnit}
          />
          <PickerField
            label="To"
            options={unitOptions}
            value={toUnitId}
            onChange={converter.selectToUnit}
          />
        </View>
        <IconButton
          icon="swap-vertical"
          label="Swap units"
          variant="primary"
          size={52}
          onPress={converter.swapUnits}
        />
      </Row>
      <SectionHeader title="On the bar" />
      <CommonValues commonValues={category.commonValues} onSelect={handleCommonValue} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  units: { flex: 1, gap: SPACING.sm },
});
