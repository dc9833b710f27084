import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Animated,
  Easing,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import Svg, { Ellipse } from "react-native-svg";
import { CONFETTI_COLORS } from "@/constants/theme";
import type { ConfettiSize } from "@/services/streak";

/** `drop` is the share of the screen's height that the petals fall. */
const SIZES = {
  little: { petals: 14, drop: 0.4, duration: 1600 },
  shower: { petals: 56, drop: 1, duration: 2800 },
};

type Props = { size: ConfettiSize; still: boolean; onEnd: () => void };

/** Falling petals. When `still`, they only fade in and out. */
export function Confetti({ size, still, onEnd }: Props) {
  const { t } = useTranslation("today");
  const { width, height } = useWindowDimensions();
  const { petals: count, drop, duration } = SIZES[size];
  const [progress] = useState(() => new Animated.Value(0));
  const [petals] = useState(() => scatter(count, width, height * drop));

  useEffect(() => {
    const fall = Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    fall.start(onEnd);
    return () => fall.stop();
  }, [progress, duration, onEnd]);

  const opacity = progress.interpolate({
    inputRange: [0, 0.1, 0.75, 1],
    outputRange: [0, 1, 1, 0],
  });
  const across = (outputRange: number[] | string[]) =>
    progress.interpolate({ inputRange: [0, 1], outputRange });

  return (
    <View style={styles.sky}>
      <Animated.View
        accessible
        role="img"
        aria-label={t(`confetti.${size}`)}
        style={{ opacity }}
      >
        {petals.map(({ id, color, left, from, to, spin }) => (
          <Animated.View
            key={id}
            style={[
              styles.petal,
              {
                left,
                transform: still
                  ? [{ translateY: from + to }, { rotate: spin }]
                  : [
                      { translateY: across([from, to]) },
                      { rotate: across(["0deg", spin]) },
                    ],
              },
            ]}
          >
            <Svg width={10} height={16}>
              <Ellipse cx={5} cy={8} rx={5} ry={8} fill={color} />
            </Svg>
          </Animated.View>
        ))}
      </Animated.View>
    </View>
  );
}

function scatter(count: number, width: number, depth: number) {
  return Array.from({ length: count }, (_, id) => ({
    id,
    color: CONFETTI_COLORS[id % CONFETTI_COLORS.length],
    left: ((id + Math.random()) / count) * width,
    from: -Math.random() * depth * 0.5,
    to: (0.5 + Math.random() * 0.5) * depth,
    spin: `${Math.round((Math.random() - 0.5) * 900)}deg`,
  }));
}

const styles = StyleSheet.create({
  sky: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
  petal: { position: "absolute" },
});
