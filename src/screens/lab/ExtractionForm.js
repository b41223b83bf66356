import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { InlineNumberField } from '../../components/InlineNumberField';
import { Row } from '../../components/Row';
import { EXTRACTION_RULES } from '../../domain/extraction/extractionYield';
import { useModelData } from '../../hooks/useCollection';
import { extractionCalcModel } from '../../storage/models/extractionCalc';
import { ExtractionAdvice } from './ExtractionAdvice';
import { ExtractionCard } from './ExtractionCard';
import { LabFormScreen } from './LabFormScreen';
import { useExtractionForm } from './useExtractionForm';

export function ExtractionForm({ record, tabs }) {
  const form = useExtractionForm(record);
  const { inputs, setInputs, fields, measurement } = form;
  const savedBrews = useModelData(extractionCalcModel).filter(
    ({ id, brewStyle }) => brewStyle === inputs.brewStyle && id !== record?.id
  );

  return (
    <LabFormScreen
      form={form}
      record={record}
      measurement={measurement}
      historyRouteName="ExtractionHistory"
    >
      {tabs}
      <Row canWrap style={styles.fields}>
        {Object.entries(EXTRACTION_RULES).map(([id, { label, unit }]) => (
          <InlineNumberField
            key={id}
            label={label}
            unit={unit}
            value={inputs[id]}
            errorMessage={fields[id].isEmpty ? null : fields[id].errorMessage}
            onChangeText={(text) => setInputs({ ...inputs, [id]: text })}
          />
        ))}
      </Row>
      <ExtractionCard
        brewStyle={inputs.brewStyle}
        measurement={measurement}
        savedBrews={savedBrews}
        onChangeBrewStyle={(brewStyle) => setInputs({ ...inputs, brewStyle })}
      />
      <ExtractionAdvice measurement={measurement} />
      <AppText variant="caption" color="textMuted">
        Beverage is what ends up in the cup, not the water you poured. The ideal zone is a starting
        point: let your palate have the last word.
      </AppText>
    </LabFormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'stretch' },
});
