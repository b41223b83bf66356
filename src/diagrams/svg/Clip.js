import { useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

/** Draws only the part of `children` that is inside the path `d`. */
export function Clip({ d, children }) {
  const id = useId();
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Path d={d} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`}>{children}</G>
    </>
  );
}
