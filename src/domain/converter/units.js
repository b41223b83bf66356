/**
 * A value converts to its category's base unit (g, ml or °F) as value × scale + offset.
 * Fahrenheit is the temperature base because its scale from Celsius is an exact decimal.
 */
export const UNITS = {
  g: { name: 'Grams', symbol: 'g', scale: 1, offset: 0 },
  oz: { name: 'Ounces', symbol: 'oz', scale: 28.349523125, offset: 0 },
  lb: { name: 'Pounds', symbol: 'lb', scale: 453.59237, offset: 0 },
  ml: { name: 'Milliliters', symbol: 'ml', scale: 1, offset: 0 },
  usFlOz: { name: 'US fluid ounces', symbol: 'US fl oz', scale: 29.5735295625, offset: 0 },
  usCup: { name: 'US cups', symbol: 'US cups', scale: 236.5882365, offset: 0 },
  metricCup: { name: 'Metric cups', symbol: 'metric cups', scale: 250, offset: 0 },
  celsius: { name: 'Celsius', symbol: '°C', scale: 1.8, offset: 32, absoluteZero: -273.15 },
  fahrenheit: { name: 'Fahrenheit', symbol: '°F', scale: 1, offset: 0, absoluteZero: -459.67 },
};

/** The first entry of `commonValues` is the category's initial conversion. */
export const CATEGORIES = {
  weight: {
    label: 'Weight',
    unitIds: ['g', 'oz', 'lb'],
    commonValues: [
      { label: 'Double shot dose', value: 18, fromUnitId: 'g', toUnitId: 'oz' },
      { label: 'Pour-over dose', value: 30, fromUnitId: 'g', toUnitId: 'oz' },
      { label: 'Retail bag', value: 250, fromUnitId: 'g', toUnitId: 'oz' },
      { label: 'US retail bag', value: 12, fromUnitId: 'oz', toUnitId: 'g' },
      { label: 'Café bag', value: 1000, fromUnitId: 'g', toUnitId: 'lb' },
      { label: 'US café bag', value: 5, fromUnitId: 'lb', toUnitId: 'g' },
    ],
  },
  volume: {
    label: 'Volume',
    unitIds: ['ml', 'usFlOz', 'usCup', 'metricCup'],
    commonValues: [
      { label: 'Flat white cup', value: 6, fromUnitId: 'usFlOz', toUnitId: 'ml' },
      { label: 'Small takeout', value: 8, fromUnitId: 'usFlOz', toUnitId: 'ml' },
      { label: 'Medium takeout', value: 12, fromUnitId: 'usFlOz', toUnitId: 'ml' },
      { label: 'Demitasse', value: 90, fromUnitId: 'ml', toUnitId: 'usFlOz' },
      { label: 'Milk jug', value: 600, fromUnitId: 'ml', toUnitId: 'usFlOz' },
      { label: 'French press', value: 1000, fromUnitId: 'ml', toUnitId: 'usCup' },
    ],
  },
  temperature: {
    label: 'Temperature',
    unitIds: ['celsius', 'fahrenheit'],
    commonValues: [
      { label: 'Brew water', value: 93, fromUnitId: 'celsius', toUnitId: 'fahrenheit' },
      { label: 'Steamed milk', value: 60, fromUnitId: 'celsius', toUnitId: 'fahrenheit' },
      { label: 'Milk fridge', value: 4, fromUnitId: 'celsius', toUnitId: 'fahrenheit' },
      { label: 'Freezer', value: -18, fromUnitId: 'celsius', toUnitId: 'fahrenheit' },
      { label: 'Cupping water', value: 200, fromUnitId: 'fahrenheit', toUnitId: 'celsius' },
      { label: 'Boiling water', value: 212, fromUnitId: 'fahrenheit', toUnitId: 'celsius' },
    ],
  },
};
