import { createSectorPath, getPolarPoint } from '../../svg/polar';

export const HUB_RADIUS = 36;

/** The boundaries of the rings, from the hub outward. */
const WHOLE_WHEEL_RADII = [HUB_RADIUS, 108, 137, 148];
const FAMILY_RADII = [HUB_RADIUS, 108, 148];

function layOutChildren({ parentPath, radii, startDegrees, endDegrees, ringIndex }) {
  const { children = [] } = parentPath.at(-1);
  const [innerRadius, outerRadius] = radii.slice(ringIndex);
  const spanDegrees = (endDegrees - startDegrees) / children.length;

  return children.flatMap((node, index) => {
    const angles = {
      startDegrees: startDegrees + index * spanDegrees,
      endDegrees: startDegrees + (index + 1) * spanDegrees,
    };
    const middleDegrees = angles.startDegrees + spanDegrees / 2;
    const nodePath = [...parentPath, node];
    const sector = {
      node,
      nodePath,
      ringIndex,
      middleDegrees,
      center: getPolarPoint((innerRadius + outerRadius) / 2, middleDegrees),
      d: createSectorPath({ innerRadius, outerRadius, ...angles }),
    };
    return [
      sector,
      ...layOutChildren({ parentPath: nodePath, radii, ...angles, ringIndex: ringIndex + 1 }),
    ];
  });
}

/**
 * Returns a sector for each descendant of `family`, or of `root` if `family` is undefined. A
 * sector's `nodePath` lists the nodes from `root` to its own.
 */
export function layOutWheel(root, family) {
  return layOutChildren({
    parentPath: family ? [root, family] : [root],
    radii: family ? FAMILY_RADII : WHOLE_WHEEL_RADII,
    startDegrees: 0,
    endDegrees: 360,
    ringIndex: 0,
  });
}
