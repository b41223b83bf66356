import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { NumberField } from '../../components/NumberField';
import { Row } from '../../components/Row';
import { EXTRACTION_RULES } from '../../domain/extraction/extractionYield';
import { useModelData } from '../../hooks/useCollection';
import { extractionCalcModel } from '../../storage/models/extractionCalc';
import { ExtractionAdvice } from './ExtractionAdvice';
import { ExtractionCard } from './ExtractionCard';
import { LabFormScreen } from './LabFormScreen';
import { useExtractionForm } from './useExtractionForm';

// A field takes more of the row, or wraps, as its text gets longer or the font larger.
const FIELD_MIN_WIDTH = 100;
const FIELD_PADDING = 44;
const DIGIT_WIDTH = 15;

function getFieldWidth(text, fontScale) {
  return Math.max(FIELD_MIN_WIDTH, FIELD_PADDING + text.length * DIGIT_WIDTH) * fontScale;
}

export function ExtractionForm({ record, tabs }) {
  const { fontScale } = useWindowDimensions();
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
          <NumberField
            key={id}
            label={label}
            unit={unit}
            placeholder="–"
            value={inputs[id]}
            errorMessage={fields[id].isEmpty ? null : fields[id].errorMessage}
            onChangeText={(text) => setInputs({ ...inputs, [id]: text })}
            style={[styles.field, { flexBasis: getFieldWidth(inputs[id], fontScale) }]}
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
  field: { flexGrow: 1, flexShrink: 1 },
});
