import { memo, useId } from 'react';
import { Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

const GRADIENTS = {
  down: { Gradient: LinearGradient, x1: '0%', y1: '0%', x2: '0%', y2: '100%' },
  right: { Gradient: LinearGradient, x1: '0%', y1: '0%', x2: '100%', y2: '0%' },
  diagonal: { Gradient: LinearGradient, x1: '0%', y1: '0%', x2: '100%', y2: '100%' },
  radial: { Gradient: RadialGradient, cx: '50%', cy: '50%', r: '50%' },
  sphere: { Gradient: RadialGradient, cx: '36%', cy: '30%', fx: '36%', fy: '30%', r: '78%' },
};

// `colors` is often an inline array, so it is compared by value: a drag then skips the gradient.
function areGradientsEqual(previous, next) {
  return previous.direction === next.direction && previous.colors.join() === next.colors.join();
}

const GradientDefinition = memo(function GradientDefinition({ id, colors, direction }) {
  const { Gradient, ...geometry } = GRADIENTS[direction];
  return (
    <Defs>
      <Gradient id={id} {...geometry}>
        {colors.map((color, index) => (
          <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
        ))}
      </Gradient>
    </Defs>
  );
}, areGradientsEqual);

/**
 * A shape (`as`, a Path by default) filled with evenly spaced `colors` in `direction`, a key of
 * GRADIENTS. The colors must be opaque: native gradient stops ignore a color's alpha.
 */
export function Shaded({ as: Shape = Path, colors, direction = 'down', ...props }) {
  const id = useId();
  return (
    <>
      <GradientDefinition id={id} colors={colors} direction={direction} />
      <Shape fill={`url(#${id})`} {...props} />
    </>
  );
}
