import { AppText } from '../../components/AppText';
import { NumberField } from '../../components/NumberField';
import { WATER_PARAMETERS } from '../../domain/water/waterParameters';
import { LabFormScreen } from './LabFormScreen';
import { useWaterForm } from './useWaterForm';
import { WaterHero } from './WaterHero';
import { WaterReading } from './WaterReading';

export function WaterForm({ record, tabs }) {
  const form = useWaterForm(record);

  return (
    <LabFormScreen
      form={form}
      record={record}
      measurement={form.measurement}
      historyRouteName="WaterHistory"
    >
      {tabs}
      <WaterHero values={form.values} />
      {WATER_PARAMETERS.map((parameter) => {
        const { value, errorMessage } = form.fields[parameter.id];
        return (
          <NumberField
            key={parameter.id}
            label={parameter.label}
            unit={parameter.unit}
            placeholder="–"
            value={form.inputs[parameter.id]}
            errorMessage={errorMessage}
            onChangeText={(text) => form.setText(parameter, text)}
            onStep={(direction) => form.stepValue(parameter, direction)}
            footer={errorMessage ? null : <WaterReading parameter={parameter} value={value} />}
          />
        );
      })}
      <AppText variant="caption" color="textMuted">
        The targets combine the Specialty Coffee Association’s 2009 water standard and 2018
        handbook. If your kit reads in German degrees, 1 °dH is 17.85 ppm.
      </AppText>
    </LabFormScreen>
  );
}
