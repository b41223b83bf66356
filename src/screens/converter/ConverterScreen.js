import { useRef } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { NumberField } from '../../components/NumberField';
import { PickerField } from '../../components/PickerField';
import { Row } from '../../components/Row';
import { Screen } from '../../components/screen/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/theme';
import { isTemperatureUnit } from '../../domain/converter/conversion';
import { CATEGORIES, UNITS } from '../../domain/converter/units';
import { CommonValues } from './CommonValues';
import { ConversionHero } from './ConversionHero';
import { useConverter } from './useConverter';

const CATEGORY_OPTIONS = Object.entries(CATEGORIES).map(([value, { label }]) => ({ value, label }));

export function ConverterScreen() {
  const styles = useStyles();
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
  const signKey = (
    <Touchable aria-label="Change sign" onPress={converter.toggleSign} style={styles.signKey}>
      <AppText variant="number">±</AppText>
    </Touchable>
  );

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

const useStyles = createThemedStyles((colors) => ({
  units: { flex: 1, gap: SPACING.sm },
  signKey: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
}));
