import { Chip } from './Chip';
import { Row } from './Row';

/** A single choice among `options` (`[{ value, label, icon }]`), as wrapping chips. */
export function ChipGroup({ label, options, value, onChange, style }) {
  return (
    <Row role="radiogroup" aria-label={label} canWrap style={style}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
