import { MAX_NAME_LENGTH } from '../../constants/limits';
import { formatFieldText } from '../numbers/formatFieldText';
import { readNumber } from '../numbers/readNumber';
import { countCodePoints, readName } from '../text/readText';
import { calculateShareRemainder, isShareRemainderAllowed } from './blendCost';
import { BLEND_RULES } from './blendRules';
import { convertToMajorUnits, convertToMinorUnits, CURRENCIES, removeCurrencyMarks } from './money';

// The form's inputs are text as typed: `{ name, currency, beans, dose, margin, extras }`, where
// each bean is `{ key, name, cost, share }`.

const UNTITLED_NAME = 'Untitled blend';

/** Returns the inputs of an empty form, in `regionCurrency` if that is a listed currency. */
export function createDefaultInputs(regionCurrency) {
  return {
    name: '',
    currency: regionCurrency in CURRENCIES ? regionCurrency : 'USD',
    beans: [0, 1].map((key) => ({ key, name: '', cost: '', share: '50' })),
    dose: '18',
    margin: '70',
    extras: '0',
  };
}

export function createBlendInputs(blend, decimalSeparator) {
  const { currency } = blend;
  const formatValue = (value) => formatFieldText(value, decimalSeparator);
  const formatAmount = (amountMinor) =>
    formatFieldText(
      convertToMajorUnits(amountMinor, currency),
      decimalSeparator,
      CURRENCIES[currency].decimalCount
    );

  return {
    name: blend.name,
    currency,
    beans: blend.components.map(({ bean, costPerKgMinor, sharePct }, key) => ({
      key,
      name: bean,
      cost: formatAmount(costPerKgMinor),
      share: formatValue(sharePct),
    })),
    dose: formatValue(blend.doseG),
    margin: formatValue(blend.marginPct),
    extras: formatAmount(blend.extrasMinor),
  };
}

/** Like `readNumber`, with `value` in minor units of `currency`. */
function readMoney(text, rule, currency, decimalSeparator) {
  const field = readNumber(removeCurrencyMarks(text, currency), rule, decimalSeparator);
  if (field.value === null) return field;
  const amountMinor = convertToMinorUnits(field.value, currency);
  if (Number.isInteger(amountMinor)) return { ...field, value: amountMinor };

  const { decimalCount } = CURRENCIES[currency];
  const errorMessage =
    decimalCount === 0
      ? `Use a whole number for ${currency}.`
      : `Use at most ${decimalCount} decimals for ${currency}.`;
  return { ...field, value: null, errorMessage };
}

function readFields(inputs, decimalSeparator) {
  const { currency } = inputs;
  return {
    name: readName(inputs.name, { isRequired: false }),
    beans: inputs.beans.map((bean) => ({
      name: readName(bean.name, { isRequired: false }),
      cost: readMoney(bean.cost, BLEND_RULES.cost, currency, decimalSeparator),
      share: readNumber(bean.share, BLEND_RULES.share, decimalSeparator),
    })),
    dose: readNumber(inputs.dose, BLEND_RULES.dose, decimalSeparator),
    margin: readNumber(inputs.margin, BLEND_RULES.margin, decimalSeparator),
    extras: readMoney(inputs.extras.trim() || '0', BLEND_RULES.extras, currency, decimalSeparator),
  };
}

function createDefaultName(beanFields) {
  const name = beanFields
    .map((bean) => bean.name.value)
    .filter(Boolean)
    .join(' + ');
  return name !== '' && countCodePoints(name) <= MAX_NAME_LENGTH ? name : UNTITLED_NAME;
}

function describeRemainder(remainderPct) {
  const difference = `${formatFieldText(Math.abs(remainderPct), '.')}%`;
  return `Shares must total 100%: ${difference} ${remainderPct > 0 ? 'left to add' : 'too much'}.`;
}

/** Returns every field in display order, with the `subject` that a message calls it by. */
function listFields({ name, beans, dose, margin, extras }) {
  const beanFields = beans.flatMap((bean, index) => {
    const beanLabel = getBeanLabel(bean.name.value, index);
    return ['name', 'cost', 'share'].map((id) => ({
      ...bean[id],
      subject: `${id} of ${beanLabel}`,
    }));
  });
  return [
    { ...name, subject: 'blend name' },
    ...beanFields,
    { ...dose, subject: 'dose' },
    { ...margin, subject: 'margin' },
    { ...extras, subject: 'cost of extras' },
  ];
}

function getBlockingMessage(fields, remainderPct) {
  const failedFields = listFields(fields).filter((field) => field.errorMessage);
  const invalidField = failedFields.find((field) => !field.isEmpty);
  if (invalidField) return `Check the ${invalidField.subject}.`;
  if (!isShareRemainderAllowed(remainderPct)) return describeRemainder(remainderPct);
  return failedFields.length > 0 ? `Enter the ${failedFields[0].subject}.` : null;
}

/**
 * Validates `inputs`. `fields` holds each field's reading. Exactly one of `blend` (a record without
 * its id) and `blockingMessage` is null.
 */
export function readBlendForm(inputs, decimalSeparator) {
  const fields = readFields(inputs, decimalSeparator);
  const remainderPct = calculateShareRemainder(fields.beans.map(({ share }) => share.value ?? 0));
  const blockingMessage = getBlockingMessage(fields, remainderPct);
  const name = fields.name.value || createDefaultName(fields.beans);
  const reading = { fields, name, remainderPct, blockingMessage };
  if (blockingMessage) return { ...reading, blend: null };

  const blend = {
    name,
    currency: inputs.currency,
    components: fields.beans.map((bean) => ({
      bean: bean.name.value,
      costPerKgMinor: bean.cost.value,
      sharePct: bean.share.value,
    })),
    doseG: fields.dose.value,
    marginPct: fields.margin.value,
    extrasMinor: fields.extras.value,
  };
  return { ...reading, blend };
}

/** Returns a component's name, or its position if it has none. */
export function getBeanLabel(name, index) {
  return name || `Bean ${index + 1}`;
}
