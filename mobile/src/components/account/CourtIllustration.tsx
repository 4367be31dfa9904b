import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { useColors } from '../../hooks/useTheme';

const COURT_PATH = 'M96 84H264L340 232H20Z';
const KITCHEN_PATH = 'M80 115H280L309 172H51Z';
const CENTER_LINES_PATH = 'M180 84V115M180 172V232';
const NET_PATH = 'M58 110H302V141H58Z';
const NET_FRAME_PATH = 'M58 143V108M302 143V108M58 110H302';
const BALL_FLIGHT_PATH = 'M122 204Q150 40 222 42';
const BALL_CENTER = { x: 262, y: 46 };
const BALL_HOLE_OFFSETS = [
  { x: 0, y: 0 },
  { x: 17, y: 5 },
  { x: 4, y: 17 },
  { x: -13, y: 12 },
  { x: -17, y: -5 },
  { x: -4, y: -17 },
  { x: 13, y: -12 },
];

/** A ball dropping over the net. It takes whatever height its parent has left. */
export function CourtIllustration() {
  const { onHero, heroLine, heroControl, heroBar, ball } = useColors();
  const lineProps = {
    stroke: onHero,
    strokeWidth: 2.5,
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
  } as const;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 360 240" style={StyleSheet.absoluteFill}>
        <Path d={COURT_PATH} fill={heroLine} {...lineProps} />
        <Path d={KITCHEN_PATH} fill={heroControl} {...lineProps} />
        <Path d={CENTER_LINES_PATH} {...lineProps} />
        <Path d={NET_PATH} fill={heroBar} fillOpacity={0.8} />
        <Path d={NET_FRAME_PATH} {...lineProps} strokeWidth={4} />
        <Ellipse cx={122} cy={208} rx={13} ry={4.5} fill={ball} fillOpacity={0.5} />
        <Path
          d={BALL_FLIGHT_PATH}
          fill="none"
          {...lineProps}
          stroke={ball}
          strokeWidth={4}
          strokeDasharray="0.1 11"
        />
        <Circle cx={BALL_CENTER.x} cy={BALL_CENTER.y} r={29} fill={ball} />
        {BALL_HOLE_OFFSETS.map(({ x, y }) => (
          <Circle key={x} cx={BALL_CENTER.x + x} cy={BALL_CENTER.y + y} r={4} fill={heroBar} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 80 },
});
