import { AppText } from '../../components/AppText';
import { NumberField } from '../../components/NumberField';
import { PickerField } from '../../components/PickerField';
import { BLEND_RULES } from '../../domain/blend/blendRules';
import { CURRENCIES } from '../../domain/blend/money';

const CURRENCY_OPTIONS = Object.entries(CURRENCIES).map(([value, { name }]) => ({
  value,
  label: `${name} (${value})`,
}));

export function PricingFields({ form }) {
  const { inputs, fields, updateInputs, stepField } = form;

  function getFieldProps(id) {
    return {
      label: BLEND_RULES[id].label,
      unit: BLEND_RULES[id].unit,
      value: inputs[id],
      errorMessage: fields[id].errorMessage,
      onChangeText: (text) => updateInputs({ [id]: text }),
    };
  }

  return (
    <>
      <NumberField
        {...getFieldProps('dose')}
        onStep={(direction) => stepField('dose', direction)}
      />
      <NumberField
        {...getFieldProps('margin')}
        onStep={(direction) => stepField('margin', direction)}
      />
      <NumberField
        {...getFieldProps('extras')}
        prefix={CURRENCIES[inputs.currency].symbol}
        unit="a drink"
      />
      <PickerField
        label="Currency"
        options={CURRENCY_OPTIONS}
        value={inputs.currency}
        onChange={(currency) => updateInputs({ currency })}
      />
      <AppText variant="caption" color="textMuted">
        Margin is the share of the price that you keep, not a markup on cost: a 50% margin doubles
        the cost. Changing the currency does not convert your numbers.
      </AppText>
    </>
  );
}
