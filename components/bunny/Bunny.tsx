import { View } from "react-native";
import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";
import { BUNNY_COLORS } from "@/constants/theme";
import type { BunnyMood } from "@/hooks/useBunnyMood";

const { fur, outline, blush, petal, pollen, face } = BUNNY_COLORS;

/** Degrees that the left and the right ear lean. */
const EAR_TILTS = {
  happy: [-9, 9],
  cheering: [-18, 18],
  sleepy: [-34, 12],
} as const;
const PETAL_ANGLES = [0, 72, 144, 216, 288];

type Props = {
  width: number;
  mood?: BunnyMood;
  /** Without one, Bloom is decoration that a screen reader passes over. */
  label?: string;
};

export function Bunny({ width, mood = "happy", label }: Props) {
  const [leftTilt, rightTilt] = EAR_TILTS[mood];
  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={label}
      aria-hidden={!label}
    >
      <Svg width={width} height={width * 1.2} viewBox="0 0 100 120">
        <Ear x={37} tilt={leftTilt} />
        <Ear x={63} tilt={rightTilt} />
        <Ellipse
          cx={50}
          cy={83}
          rx={40}
          ry={34}
          fill={fur}
          stroke={outline}
          strokeWidth={2}
        />
        <Ellipse cx={24} cy={91} rx={7} ry={4.5} fill={blush} />
        <Ellipse cx={76} cy={91} rx={7} ry={4.5} fill={blush} />
        <G
          fill="none"
          stroke={face}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Face mood={mood} />
        </G>
        <Path
          d="M46 86 h8 l-4 5 z"
          fill={petal}
          stroke={petal}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {PETAL_ANGLES.map((angle) => (
          <Circle
            key={angle}
            cx={76}
            cy={49}
            r={5.5}
            fill={petal}
            transform={`rotate(${angle} 76 56)`}
          />
        ))}
        <Circle cx={76} cy={56} r={4} fill={pollen} />
      </Svg>
    </View>
  );
}

function Ear({ x, tilt }: { x: number; tilt: number }) {
  return (
    <G transform={`rotate(${tilt} ${x} 58)`}>
      <Ellipse
        cx={x}
        cy={33}
        rx={11.5}
        ry={30}
        fill={fur}
        stroke={outline}
        strokeWidth={2}
      />
      <Ellipse cx={x} cy={33} rx={5} ry={20} fill={blush} />
    </G>
  );
}

function Face({ mood }: { mood: BunnyMood }) {
  switch (mood) {
    case "happy":
      return (
        <>
          <Circle cx={35} cy={79} r={3.4} fill={face} />
          <Circle cx={65} cy={79} r={3.4} fill={face} />
          <Path d="M41 95 q4.5 6 9 0 q4.5 6 9 0" />
        </>
      );
    case "cheering":
      return (
        <>
          <Path d="M29 81 q6 -9 12 0 M59 81 q6 -9 12 0" />
          <Path d="M42 96 h16 q-1 10 -8 10 t-8 -10 z" fill={petal} />
        </>
      );
    case "sleepy":
      return <Path d="M29 79 q6 6 12 0 M59 79 q6 6 12 0 M45 97 q5 4 10 0" />;
  }
}
