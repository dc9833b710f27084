import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { DayCircle } from "@/components/calendar/DayCircle";
import { SmallMark } from "@/components/calendar/SmallMark";
import { Text } from "@/components/ui/Text";
import { TOUCH_TARGET } from "@/constants/theme";
import { useSelect } from "@/hooks/useApp";
import { isPeriodFlow } from "@/services/dayLog";
import { selectDateWording, selectMarks } from "@/stores/selectors";
import type { Day } from "@/utils/days";

/** Two digits still fit their circle at this size. */
const MOST_NUMBER_GROWTH = 1.5;

type Props = {
  day: Day;
  /** In a date picker, a future day cannot be pressed. */
  pastOnly: boolean;
  picked: boolean;
  onPress: (day: Day) => void;
};

/** Follows its own day in the store, so a change redraws only the days it touches. */
export function DayCell({ day, pastOnly, picked, onPress }: Props) {
  const { t } = useTranslation("calendar");
  const wording = useSelect(selectDateWording);
  const { isToday, isFuture, flow, hasFeelings, guess } = useSelect((state) =>
    selectMarks(state, day),
  );

  const disabled = pastOnly && isFuture;
  const fill = picked ? "medium" : flow;
  const spoken = [
    wording.dayTitle(day),
    isToday && t("spoken.today"),
    flow && t(`spoken.${flow}`),
    hasFeelings && t("spoken.feelings"),
    guess && t(`spoken.${guess}`),
  ];

  return (
    <TouchableRipple
      role="button"
      aria-label={spoken.filter(Boolean).join(", ")}
      aria-selected={picked}
      borderless
      disabled={disabled}
      onPress={() => onPress(day)}
      style={[styles.cell, disabled && styles.disabled]}
    >
      <View style={styles.content}>
        <View style={StyleSheet.absoluteFill}>
          <DayCircle flow={fill} guess={guess} isToday={isToday} />
        </View>
        <Text
          variant={
            isToday || guess === "likeliest" ? "titleMedium" : "bodyLarge"
          }
          color={fill === "heavy" ? "onPrimary" : "onSurface"}
          maxFontSizeMultiplier={MOST_NUMBER_GROWTH}
        >
          {Number(day.slice(-2))}
        </Text>
        {!isPeriodFlow(fill) && (flow || hasFeelings) && (
          <View style={styles.mark}>
            <SmallMark spotting={flow === "spotting"} />
          </View>
        )}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  cell: { width: "100%", borderRadius: 16 },
  content: {
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  mark: {
    position: "absolute",
    bottom: 3,
    height: 12,
    justifyContent: "center",
  },
  disabled: { opacity: 0.35 },
});
