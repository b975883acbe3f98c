import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../styles/theme';

const LINES = [
  { y: 72, width: 54, ticked: true },
  { y: 106, width: 42, ticked: true },
  { y: 140, width: 34, ticked: false },
];

/** A checklist with a capsule and a tablet beside it. */
export const NotebookDrawing = ({ height }) => (
  <Svg aria-hidden height={height} width={height * 1.2} viewBox="0 0 240 200">
    <Circle cx={120} cy={100} r={98} fill={palette.paper} opacity={0.22} />
    <G
      stroke={palette.ink}
      strokeWidth={4}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill={palette.paper}
    >
      <Rect x={58} y={28} width={124} height={148} rx={14} />
      <Rect x={96} y={18} width={48} height={22} rx={8} fill={palette.ink} />
      {LINES.map(({ y, width, ticked }) => (
        <G key={y}>
          <Circle
            cx={86}
            cy={y}
            r={11}
            stroke={ticked ? palette.good : palette.outline}
            fill={ticked ? palette.good : palette.paper}
          />
          {ticked && (
            <Path d={`M80 ${y}l5 5 8-10`} stroke={palette.paper} fill="none" />
          )}
          <Path
            d={`M110 ${y}h${width}`}
            stroke={palette.track}
            strokeWidth={8}
          />
        </G>
      ))}
      <G transform="rotate(-42 188 150)">
        <Rect x={150} y={134} width={76} height={32} rx={16} />
        <Path d="M188 134h22a16 16 0 0 1 0 32h-22z" fill={palette.ink} />
      </G>
      <Circle cx={44} cy={158} r={20} fill={palette.tint} />
      <Path d="M34 148l20 20" />
    </G>
  </Svg>
);
