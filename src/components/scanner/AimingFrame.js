import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../styles/theme';

const WIDTH = 360;
const ROUND = 14;
const ARM = 22;

const bend = (x, y) => `a${ROUND} ${ROUND} 0 0 1 ${x * ROUND} ${y * ROUND}`;

/** Dims the picture around a window, whose `width` and `height` are shares of the picture's. */
export const AimingFrame = ({ aspectRatio, width, height }) => {
  const tall = WIDTH / aspectRatio;
  const left = (WIDTH * (1 - width)) / 2;
  const top = (tall * (1 - height)) / 2;
  const right = WIDTH - left;
  const bottom = tall - top;

  const shade = `M0 0H${WIDTH}V${tall}H0z
    M${left} ${top + ROUND}${bend(1, -1)}H${right - ROUND}${bend(1, 1)}
    V${bottom - ROUND}${bend(-1, 1)}H${left + ROUND}${bend(-1, -1)}z`;
  const corners = `M${left} ${top + ROUND + ARM}v${-ARM}${bend(1, -1)}h${ARM}
    M${right - ROUND - ARM} ${top}h${ARM}${bend(1, 1)}v${ARM}
    M${right} ${bottom - ROUND - ARM}v${ARM}${bend(-1, 1)}h${-ARM}
    M${left + ROUND + ARM} ${bottom}h${-ARM}${bend(-1, -1)}v${-ARM}`;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${tall}`}
        preserveAspectRatio="none"
      >
        <Path d={shade} fill={palette.scrim} fillRule="evenodd" />
        <Path
          d={corners}
          fill="none"
          stroke={palette.accent}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
};
