import { StyleSheet, useWindowDimensions, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Heading, Text } from "@/components/ui/Text";
import { useColors } from "@/hooks/useColors";

export type OptionIcon = { name: IconName; size: number };

type Props<Option extends string> = {
  title: string;
  options: readonly Option[];
  icons: Record<Option, OptionIcon>;
  chosen: Option | null;
  nameOf: (option: Option) => string;
  onPress: (option: Option) => void;
};

const CIRCLE = 48;

/** A row of round buttons, of which one can be chosen. It wraps as text grows. */
export function IconChoice<Option extends string>({
  title,
  options,
  icons,
  chosen,
  nameOf,
  onPress,
}: Props<Option>) {
  const colors = useColors();
  const minWidth = CIRCLE * Math.max(1, useWindowDimensions().fontScale);

  return (
    <>
      <Heading>{title}</Heading>
      <View role="radiogroup" aria-label={title} style={styles.row}>
        {options.map((option) => {
          const checked = option === chosen;
          const backgroundColor = checked
            ? colors.primary
            : colors.secondaryContainer;
          return (
            <TouchableRipple
              key={option}
              role="radio"
              aria-label={nameOf(option)}
              aria-checked={checked}
              borderless
              onPress={() => onPress(option)}
              style={[styles.option, { minWidth }]}
            >
              <View style={styles.content}>
                <View style={[styles.circle, { backgroundColor }]}>
                  <Icon
                    {...icons[option]}
                    color={checked ? "onPrimary" : "secondary"}
                  />
                </View>
                <Text variant={checked ? "labelMedium" : "bodySmall"} centered>
                  {nameOf(option)}
                </Text>
              </View>
            </TouchableRipple>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: 8,
    marginHorizontal: -12,
  },
  option: { flex: 1, borderRadius: 8 },
  content: { alignItems: "center", gap: 4 },
  circle: {
    width: CIRCLE,
    height: CIRCLE,
    borderRadius: CIRCLE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
