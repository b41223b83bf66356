import Svg from 'react-native-svg';

/** A decorative SVG, 160 units square, that fills its parent. */
export function Drawing({ children }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 160">
      {children}
    </Svg>
  );
}
