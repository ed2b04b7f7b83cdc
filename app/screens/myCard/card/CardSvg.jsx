import Svg from 'react-native-svg';

import Graphic from './Graphic';

/** An SVG on a card face, with one unit per point. */
const CardSvg = ({ width, height, style, children }) => (
  <Graphic
    width={width}
    height={height}
    style={style}
    render={(factor, svgStyle) => (
      <Svg
        style={svgStyle}
        width={width * factor}
        height={height * factor}
        viewBox={`0 0 ${width} ${height}`}
      >
        {children}
      </Svg>
    )}
  />
);

export default CardSvg;
