// Angles are in degrees, clockwise from the top, around the origin.

export function getPolarPoint(radius, degrees) {
  const radians = (degrees * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Returns the path of a ring sector that spans less than 360 degrees. */
export function createSectorPath({ innerRadius, outerRadius, startDegrees, endDegrees }) {
  const formatPoint = (radius, degrees) => {
    const { x, y } = getPolarPoint(radius, degrees);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  const largeArcFlag = endDegrees - startDegrees > 180 ? 1 : 0;
  return [
    `M${formatPoint(outerRadius, startDegrees)}`,
    `A${outerRadius} ${outerRadius} 0 ${largeArcFlag} 1 ${formatPoint(outerRadius, endDegrees)}`,
    `L${formatPoint(innerRadius, endDegrees)}`,
    `A${innerRadius} ${innerRadius} 0 ${largeArcFlag} 0 ${formatPoint(innerRadius, startDegrees)}z`,
  ].join('');
}
