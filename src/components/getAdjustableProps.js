/**
 * Returns the props of a view that screen readers adjust by swiping. `handlers` maps each action
 * name to a function; `labels` names the actions other than increment and decrement.
 */
export function getAdjustableProps({ label, valueText, fraction, handlers, labels = {} }) {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    // The native range accepts only integers.
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
    accessibilityActions: Object.keys(handlers).map((name) => ({ name, label: labels[name] })),
    onAccessibilityAction: (event) => handlers[event.nativeEvent.actionName]?.(),
  };
}
