import { Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

/**
 * Defines the SVG gradient `id` with evenly spaced `colors` and optional `opacities`.
 * It is radial when `geometry` has a radius `r`, otherwise linear.
 */
const Gradient = ({ id, colors, opacities = [], ...geometry }) => {
  const GradientElement = geometry.r ? RadialGradient : LinearGradient;
  return (
    <Defs>
      <GradientElement id={id} {...geometry}>
        {colors.map((color, index) => (
          <Stop
            key={index}
            offset={index / (colors.length - 1)}
            stopColor={color}
            stopOpacity={opacities[index] ?? 1}
          />
        ))}
      </GradientElement>
    </Defs>
  );
};

export default Gradient;
