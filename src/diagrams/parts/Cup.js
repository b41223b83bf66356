import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../constants/materials';
import { Clip } from '../svg/Clip';
import { Shaded } from '../svg/Shaded';

const WALL_THICKNESS = 3.5;
const BASE_THICKNESS = 7;

/** Returns the `layers` of an espresso. Each fraction is a share of the Cup's inner height. */
export function createEspressoLayers(liquidFraction, cremaFraction = liquidFraction / 4) {
  return [
    { colors: [MATERIALS.coffee, MATERIALS.espresso], fraction: liquidFraction },
    { colors: [MATERIALS.crema, MATERIALS.cremaDark], fraction: cremaFraction },
  ];
}

/** Returns the canvas y of the liquid surface when `fraction` of the Cup at `y` is filled. */
export function getCupLevelY({ y, height }, fraction) {
  return y - BASE_THICKNESS - (height - BASE_THICKNESS) * fraction;
}

function getBodyPath({ halfWidth, top, bottom, isTumbler }) {
  const baseX = halfWidth * (isTumbler ? 0.62 : 0.36);
  const cornerX = halfWidth * 0.8;
  if (isTumbler) {
    return `M${-halfWidth} ${top}L${-cornerX} ${bottom - 8}Q${1 - cornerX} ${bottom} ${-baseX} ${bottom}H${baseX}Q${cornerX - 1} ${bottom} ${cornerX} ${bottom - 8}L${halfWidth} ${top}z`;
  }
  const bellyY = top + (bottom - top) * 0.55;
  return `M${-halfWidth} ${top}C${-halfWidth} ${bellyY} ${-cornerX} ${bottom} ${-baseX} ${bottom}H${baseX}C${cornerX} ${bottom} ${halfWidth} ${bellyY} ${halfWidth} ${top}z`;
}

function Handle({ halfWidth, height }) {
  const reach = Math.min(halfWidth * 0.5, height * 0.38);
  const rootX = halfWidth * 0.985;
  const thickness = Math.max(3.5, reach * 0.24);
  const d = `M${rootX} ${-height * 0.84}C${rootX + reach * 1.3} ${-height * 0.92} ${rootX + reach * 1.1} ${-height * 0.36} ${halfWidth * 0.87} ${-height * 0.33}v${-thickness}C${rootX + reach * 1.1 - thickness * 1.3} ${-height * 0.36 - thickness} ${rootX + reach * 1.3 - thickness * 1.5} ${-height * 0.92 + thickness} ${rootX} ${-height * 0.84 + thickness}z`;
  return <Path d={d} fill={MATERIALS.glass} stroke={MATERIALS.glassEdge} strokeWidth={1.3} />;
}

function Liquid({ layers, width, height }) {
  return layers.map(({ colors, fraction }, index) => {
    const level = layers.slice(0, index + 1).reduce((sum, layer) => sum + layer.fraction, 0);
    if (fraction <= 0) return null;
    // The extra half unit overlaps the layer below, so that antialiasing leaves no seam.
    const layerHeight = (height - BASE_THICKNESS) * fraction + 0.5;
    return (
      <Shaded
        key={index}
        as={Rect}
        colors={colors}
        x={-width / 2}
        y={getCupLevelY({ y: 0, height }, level)}
        width={width}
        height={layerHeight}
      />
    );
  });
}

/**
 * A glass cup in side view, standing on (`x`, `y`). `layers` (`[{ colors, fraction }]`) fill it from
 * the bottom: `colors` is a top-to-bottom gradient of two or more colors, and `fraction` is a share
 * of the inner height. `children` are clipped to the interior, with the origin at (`x`, `y`).
 */
export function Cup({
  x,
  y,
  width,
  height,
  layers = [],
  isTumbler = false,
  hasHandle = !isTumbler,
  children,
}) {
  const halfWidth = width / 2;
  const outline = getBodyPath({ halfWidth, top: -height, bottom: 0, isTumbler });
  const interior = getBodyPath({
    halfWidth: halfWidth - WALL_THICKNESS,
    top: -height,
    bottom: -BASE_THICKNESS,
    isTumbler,
  });

  return (
    <G transform={`translate(${x} ${y})`}>
      <Ellipse cy={1} rx={halfWidth * 0.85} ry={2 + width * 0.02} fill={MATERIALS.shadow} />
      {hasHandle ? <Handle halfWidth={halfWidth} height={height} /> : null}
      <Path
        d={outline}
        fill={MATERIALS.glass}
        stroke={MATERIALS.glassEdge}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Clip d={interior}>
        <Liquid layers={layers} width={width} height={height} />
        {children}
      </Clip>
      <Path
        d={`M${-halfWidth * 0.78} ${-height * 0.86}Q${-halfWidth * 0.75} ${-height * 0.55} ${-halfWidth * 0.63} ${-height * 0.34}`}
        fill="none"
        stroke={MATERIALS.highlight}
        strokeWidth={1.5 + width * 0.02}
        strokeLinecap="round"
      />
      <Path
        d={`M${-halfWidth} ${-height}H${halfWidth}`}
        stroke={MATERIALS.glassEdge}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </G>
  );
}
