import { useServices } from '../context/services';
import { IconButton } from './IconButton';
import { Row } from './Row';

/** Minus and plus buttons around optional `children`. `onStep` receives -1 or 1. */
export function Stepper({ label, onStep, style, children }) {
  const { haptics } = useServices();

  function handleStep(direction) {
    haptics.playSelection();
    onStep(direction);
  }

  return (
    <Row style={style}>
      <IconButton
        icon="remove"
        isRepeatable
        label={`Decrease ${label.toLowerCase()}`}
        onPress={() => handleStep(-1)}
      />
      {children}
      <IconButton
        icon="add"
        isRepeatable
        label={`Increase ${label.toLowerCase()}`}
        onPress={() => handleStep(1)}
      />
    </Row>
  );
}
