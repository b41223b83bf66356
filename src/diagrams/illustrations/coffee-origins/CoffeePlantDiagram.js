import { useState } from 'react';
import { Circle, Ellipse, G, Line, Path } from 'react-native-svg';

import { MATERIALS } from '../../../constants/materials';
import { useTheme } from '../../../context/theme';
import { Canvas } from '../../Canvas';
import { TapTargets } from '../../controls/TapTargets';
import { Diagram } from '../../Diagram';
import { mixColors } from '../../svg/interpolation';
import { Shaded } from '../../svg/Shaded';
import { Tag } from '../../svg/Tag';

const CENTER = { x: 94, y: 172 };
const TAG = { x: 250, firstY: 26, width: 96, height: 36, pitch: 52 };
const UNSELECTED_FADE_FRACTION = 0.62;
const INTRODUCTION = {
  title: 'A coffee cherry',
  text: 'Two seeds lie inside five layers, which come off between the farm and the roaster. Tap one to pick it out.',
};

// From the outside in. A layer with `isPaired` wraps each of the two seeds separately.
const LAYERS = [
  {
    id: 'skin',
    title: 'Skin',
    rx: 88,
    ry: 96,
    colors: [MATERIALS.cherryLight, MATERIALS.cherry],
    marker: [54, -70],
    text: 'Thin and tough. It turns from green to red, or yellow in some varieties, and tells the picker when to pick.',
  },
  {
    id: 'pulp',
    title: 'Pulp',
    rx: 81,
    ry: 89,
    colors: ['#f8b083', '#e98555'],
    marker: [62, -48],
    text: 'A thin layer of sweet flesh. Dried together with the skin, it becomes cascara.',
  },
  {
    id: 'mucilage',
    title: 'Mucilage',
    rx: 69,
    ry: 77,
    colors: ['#fbdc85', '#eeb845'],
    marker: [62, -20],
    text: 'A sticky, sugary coat. Washed coffee loses it before drying; honey process keeps some.',
  },
  {
    id: 'parchment',
    title: 'Parchment',
    rx: 58,
    ry: 68,
    inset: 2,
    isPaired: true,
    colors: ['#f8efd0', '#e2cd94'],
    marker: [56, 10],
    text: 'A stiff hull that protects the seed as it dries. The mill removes it just before export.',
  },
  {
    id: 'silverskin',
    title: 'Silverskin',
    rx: 47,
    ry: 60,
    inset: 7,
    isPaired: true,
    colors: ['#f4f6f6', '#b4bec2'],
    marker: [44, 32],
    text: 'A film as thin as tissue. It flakes off in the roaster as chaff.',
  },
  {
    id: 'seed',
    title: 'Seed',
    rx: 39,
    ry: 55,
    inset: 11,
    isPaired: true,
    colors: [MATERIALS.greenBeanLight, MATERIALS.greenBean],
    marker: [24, 34],
    text: 'The bean itself. Two grow face to face, which gives each its flat side.',
  },
];

const getTagY = (index) => TAG.firstY + index * TAG.pitch;

const TARGETS = LAYERS.map((layer, index) => ({
  id: layer.id,
  label: layer.title,
  x: TAG.x,
  y: getTagY(index),
  width: TAG.width,
  height: TAG.pitch,
}));

function getLayerPath({ rx, ry, inset, isPaired }) {
  if (!isPaired) return `M0 ${-ry}a${rx} ${ry} 0 0 1 0 ${2 * ry}a${rx} ${ry} 0 0 1 0 ${-2 * ry}z`;
  return `M${inset} ${-ry}a${rx} ${ry} 0 0 1 0 ${2 * ry}zM${-inset} ${ry}a${rx} ${ry} 0 0 1 0 ${-2 * ry}z`;
}

/** With a `selectedLayer`, the others fade and both of its edges are outlined. */
function Cherry({ selectedLayer }) {
  const { colors } = useTheme();
  const selectedIndex = LAYERS.indexOf(selectedLayer);
  const outlinedLayers = selectedLayer ? LAYERS.slice(selectedIndex, selectedIndex + 2) : [];
  const getLayerColors = (layer) =>
    !selectedLayer || layer === selectedLayer
      ? layer.colors
      : layer.colors.map((color) => mixColors(color, colors.surface, UNSELECTED_FADE_FRACTION));

  return (
    <G transform={`translate(${CENTER.x} ${CENTER.y})`}>
      <Ellipse cy={102} rx={66} ry={7} fill={MATERIALS.shadow} />
      <Shaded
        d="M2-112C-18-140-58-138-80-114-54-98-20-96 2-112z"
        colors={[MATERIALS.leafLight, MATERIALS.leafDark]}
      />
      <Path
        d="M2-112C-24-119-50-119-72-114"
        fill="none"
        stroke={MATERIALS.leafDark}
        strokeWidth={1.2}
      />
      <Path
        d="M0-92C-1-108 3-118 13-127"
        fill="none"
        stroke={MATERIALS.woodDark}
        strokeWidth={6}
        strokeLinecap="round"
      />
      {LAYERS.map((layer) => (
        <Shaded
          key={layer.id}
          d={getLayerPath(layer)}
          colors={getLayerColors(layer)}
          direction="diagonal"
          stroke={outlinedLayers.includes(layer) ? colors.text : MATERIALS.shadow}
          strokeWidth={outlinedLayers.includes(layer) ? 1.6 : 0.8}
          strokeLinejoin="round"
        />
      ))}
      <Path
        d="M11 2c16 2 26-6 24-18-2-9-13-10-16-3M-11 2c-16 2-26-6-24-18 2-9 13-10 16-3"
        fill="none"
        stroke="#72854f"
        strokeOpacity={0.7}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      <Path
        d="M-77-38A85 93 0 0 1-36-84"
        fill="none"
        stroke={MATERIALS.highlight}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  );
}

function Callout({ layer, y, isSelected }) {
  const { colors } = useTheme();
  const markerX = CENTER.x + layer.marker[0];
  const markerY = CENTER.y + layer.marker[1];
  return (
    <G>
      <Line
        x1={markerX}
        y1={markerY}
        x2={TAG.x - TAG.width / 2}
        y2={y}
        stroke={isSelected ? colors.primary : colors.textMuted}
        strokeWidth={isSelected ? 1.8 : 0.7}
      />
      <Circle
        cx={markerX}
        cy={markerY}
        r={isSelected ? 4.5 : 2.8}
        fill={MATERIALS.ink}
        stroke={MATERIALS.milk}
        strokeWidth={isSelected ? 1.5 : 0}
      />
      <Tag
        x={TAG.x}
        y={y}
        width={TAG.width}
        height={TAG.height}
        label={layer.title}
        isSelected={isSelected}
      />
    </G>
  );
}

export default function CoffeePlantDiagram() {
  const [layerId, setLayerId] = useState(null);
  const selectedLayer = LAYERS.find((layer) => layer.id === layerId);

  return (
    <Diagram hint="Tap a layer" caption={selectedLayer ?? INTRODUCTION}>
      <Canvas
        height={312}
        description="A coffee cherry cut in half, with two seeds inside five layers"
        overlay={<TapTargets targets={TARGETS} selectedId={layerId} onSelect={setLayerId} />}
      >
        <Cherry selectedLayer={selectedLayer} />
        {LAYERS.map((layer, index) => (
          <Callout
            key={layer.id}
            layer={layer}
            y={getTagY(index)}
            isSelected={layer === selectedLayer}
          />
        ))}
      </Canvas>
    </Diagram>
  );
}
