import { mapRange } from './interpolation';
import { estimateLabelWidth, Label, LABEL_SIZE } from './Label';

const HANDLE_CLEARANCE = 18;
const FADE_DISTANCE = 8;

/**
 * The name of a chart region, centered on (`x`, `y`). It fades out as the DragPoint at `handle`
 * (`{ x, y }`) comes near, so that it is never partly covered.
 */
export function RegionLabel({ x, y, label, handle, ...props }) {
  const gapX = Math.abs(handle.x - x) - estimateLabelWidth(label) / 2;
  const gapY = Math.abs(handle.y - y) - LABEL_SIZE / 2;
  const opacity = mapRange(
    Math.max(gapX, gapY),
    [HANDLE_CLEARANCE, HANDLE_CLEARANCE + FADE_DISTANCE],
    [0, 1]
  );
  return (
    <Label x={x} y={y} opacity={opacity} {...props}>
      {label}
    </Label>
  );
}
