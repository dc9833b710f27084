import Svg, { Circle } from "react-native-svg";
import { useColors } from "@/hooks/useColors";
import { isPeriodFlow } from "@/services/dayLog";
import type { DayMarks } from "@/services/dayMarks";

const FILLS = {
  light: "primaryContainer",
  medium: "inversePrimary",
  heavy: "primary",
} as const;
const DOTS = { count: 20, width: 2.2 };
const MINIATURE_DOTS = { count: 12, width: 4.4 };

type Props = Partial<Pick<DayMarks, "flow" | "guess" | "isToday">> & {
  miniature?: boolean;
};

/** The fill, the dots and today's ring. It takes the size of its parent. */
export function DayCircle({ flow, guess, isToday, miniature }: Props) {
  const colors = useColors();
  if (!isPeriodFlow(flow) && !guess && !isToday) return null;

  const inner = { cx: 22, cy: 22, r: isToday ? 17 : 19.5 };
  const dots = miniature ? MINIATURE_DOTS : DOTS;
  const dotSpacing = (2 * Math.PI * inner.r) / dots.count;

  return (
    <Svg width="100%" height="100%" viewBox="0 0 44 44">
      {isPeriodFlow(flow) && (
        <Circle {...inner} fill={colors[FILLS[flow]]} stroke={colors.primary} />
      )}
      {guess && (
        <Circle
          {...inner}
          fill={guess === "likeliest" ? colors.secondaryContainer : "none"}
          stroke={colors.secondary}
          strokeWidth={dots.width}
          strokeLinecap="round"
          strokeDasharray={[0.1, dotSpacing - 0.1]}
        />
      )}
      {isToday && (
        <Circle
          {...inner}
          r={21}
          fill="none"
          stroke={colors.onSurface}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
