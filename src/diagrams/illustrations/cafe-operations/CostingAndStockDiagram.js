import { useState } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { Canvas } from '../../Canvas';
import { ParameterSlider } from '../../controls/ParameterSlider';
import { Diagram } from '../../Diagram';
import { Clip } from '../../svg/Clip';
import { mapRange } from '../../svg/interpolation';
import { Label } from '../../svg/Label';
import { Shaded } from '../../svg/Shaded';
import { formatPrice, getPriceCaption, splitPrice } from './latteCosts';

const CUP = { x: 84, baseY: 222, height: 172, topHalfWidth: 58, baseHalfWidth: 40 };
const RIM_Y = CUP.baseY - CUP.height;
const INTERIOR_PATH = `M${CUP.x - CUP.topHalfWidth} ${RIM_Y}h${CUP.topHalfWidth * 2}L${CUP.x + CUP.baseHalfWidth} ${CUP.baseY}h${-CUP.baseHalfWidth * 2}z`;
const LEGEND = { left: 180, right: 298, bottomY: 212, pitch: 33 };

/** Returns `shares` with the `top` and `bottom` of each one's band in a cup that holds `priceMinor`. */
function createBands(shares, priceMinor) {
  let bottom = CUP.baseY;
  return shares.map((share) => {
    const top = Math.max(RIM_Y, bottom - (CUP.height * share.amountMinor) / priceMinor);
    const band = { ...share, top, bottom };
    bottom = top;
    return band;
  });
}

function LegendRow({ band, y, color }) {
  const { colors } = useTheme();
  const bandY = (band.top + band.bottom) / 2;
  const edgeX = CUP.x + mapRange(bandY, [RIM_Y, CUP.baseY], [CUP.topHalfWidth, CUP.baseHalfWidth]);
  return (
    <G>
      <Path
        d={`M${edgeX + 4} ${bandY}H152L${LEGEND.left - 6} ${y}`}
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={0.7}
      />
      <Circle
        cx={LEGEND.left}
        cy={y}
        r={5.5}
        fill={band.colors[1]}
        stroke={colors.textMuted}
        strokeWidth={0.7}
      />
      <Label x={LEGEND.left + 12} y={y} anchor="start" isStrong={color !== undefined} color={color}>
        {band.label}
      </Label>
      <Label x={LEGEND.right} y={y} anchor="end" isStrong color={color ?? 'text'}>
        {formatPrice(band.amountMinor)}
      </Label>
    </G>
  );
}

/** The costs that do not fit in the cup, running down its side into a puddle. */
function Overflow({ loss }) {
  const size = mapRange(loss.amountMinor, [0, 80], [0.3, 1]);
  const left = CUP.x - CUP.topHalfWidth;
  return (
    <G>
      <Ellipse
        cx={CUP.x - 46}
        cy={CUP.baseY + 6}
        rx={36 * size}
        ry={6 * size}
        fill={MATERIALS.cremaLight}
        stroke={MATERIALS.cherryLight}
        strokeWidth={1.5}
      />
      <Shaded
        d={`M${left - 5} ${RIM_Y}q0 ${-16 * size} 24 ${-16 * size}h78q24 0 24 ${16 * size}q-2 ${20 * size}-12 ${10 * size}t-22 0-26 ${-2 * size}q-12 0-14 ${14 * size}t-14 0q-2 ${-16 * size}-12 ${-14 * size}t-9 ${56 * size}q-6 12-11 0z`}
        colors={[MATERIALS.foam, MATERIALS.cremaLight]}
        stroke={MATERIALS.cherryLight}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </G>
  );
}

function Lid({ lift }) {
  return (
    <G
      transform={`translate(${CUP.x} ${RIM_Y - lift}) rotate(${-lift / 3})`}
      stroke={MATERIALS.porcelainEdge}
      strokeWidth={1.2}
    >
      <Shaded
        d="M-56-8l5-13q1-3 4-3H47q3 0 4 3l5 13z"
        colors={[MATERIALS.porcelain, MATERIALS.porcelainShade]}
        direction="right"
      />
      <Rect x={-66} y={-9} width={132} height={10} rx={4} fill={MATERIALS.porcelain} />
      <Path d="M-42-19h16" stroke={MATERIALS.coffee} strokeWidth={3} strokeLinecap="round" />
    </G>
  );
}

export default function CostingAndStockDiagram() {
  const [priceMinor, setPriceMinor] = useState(295);
  const { costs, result } = splitPrice(priceMinor);
  const bands = createBands([...costs, result], priceMinor);
  const resultColor = result.isLoss ? 'danger' : 'success';

  return (
    <Diagram
      hint="Drag the price"
      caption={getPriceCaption(priceMinor)}
      note="Example costs, before tax. A full cup is the price."
    >
      <Canvas
        height={238}
        description={`A takeout cup divided into its costs. ${result.label}: ${formatPrice(result.amountMinor)}`}
      >
        <Ellipse cx={CUP.x} cy={CUP.baseY + 6} rx={54} ry={5} fill={MATERIALS.shadow} />
        <Path
          d={INTERIOR_PATH}
          stroke={MATERIALS.porcelainEdge}
          strokeWidth={10}
          strokeLinejoin="round"
        />
        <Path
          d={INTERIOR_PATH}
          stroke={MATERIALS.porcelain}
          strokeWidth={7.5}
          strokeLinejoin="round"
        />
        <Clip d={INTERIOR_PATH}>
          {bands.map(({ label, top, bottom, colors }) => (
            <Shaded
              key={label}
              as={Rect}
              x={0}
              y={top}
              width={150}
              height={bottom - top + 0.5}
              colors={colors}
            />
          ))}
          <Path d="M38 50h9l13 172h-6z" fill={MATERIALS.highlight} />
          <Path d="M128 50h16L126 222h-12z" fill={MATERIALS.shadow} />
        </Clip>
        {result.isLoss ? <Overflow loss={result} /> : null}
        <Lid lift={result.isLoss ? mapRange(result.amountMinor, [0, 80], [5, 17]) : 0} />
        {bands.map((band, index) => (
          <LegendRow
            key={band.label}
            band={band}
            y={LEGEND.bottomY - index * LEGEND.pitch}
            color={index === costs.length ? resultColor : undefined}
          />
        ))}
      </Canvas>
      <ParameterSlider
        label="Price of a latte"
        value={priceMinor}
        valueText={formatPrice(priceMinor)}
        min={200}
        max={500}
        step={5}
        onChange={setPriceMinor}
      />
    </Diagram>
  );
}
