import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { InlineNumberField } from '../../components/InlineNumberField';
import { Notice } from '../../components/Notice';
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
  const invalidIds = Object.keys(EXTRACTION_RULES).filter(
    (id) => !fields[id].isEmpty && fields[id].errorMessage
  );

  return (
    <LabFormScreen
      form={form}
      record={record}
      measurement={measurement}
      historyRouteName="ExtractionHistory"
    >
      {tabs}
      <Row canWrap gap={6} style={styles.fields}>
        {Object.entries(EXTRACTION_RULES).map(([id, { label, unit }]) => (
          <InlineNumberField
            key={id}
            label={label}
            unit={unit}
            value={inputs[id]}
            isInvalid={invalidIds.includes(id)}
            onChangeText={(text) => setInputs({ ...inputs, [id]: text })}
          />
        ))}
      </Row>
      {invalidIds.map((id) => (
        <Notice key={id} tone="danger" message={fields[id].errorMessage} />
      ))}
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
