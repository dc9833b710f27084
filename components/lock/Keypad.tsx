import { type PropsWithChildren, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { Bunny } from "@/components/bunny/Bunny";
import { Icon } from "@/components/ui/Icon";
import { Heading, Text } from "@/components/ui/Text";
import { useAnnounceChange } from "@/hooks/useAnnounceChange";
import { useColors } from "@/hooks/useColors";
import { CODE_LENGTH } from "@/services/lock";

const DIGITS = [..."1234567890"];
const PLACES = Array.from({ length: CODE_LENGTH }, (_, place) => place);
const KEY_WIDTH = 80;
const KEY_GAP = 12;

type Props = PropsWithChildren<{
  prompt: string;
  disabled?: boolean;
  onCode: (code: string) => void;
}>;

/** Collects four digits. Its children stand between the dots and the keys. */
export function Keypad({ prompt, disabled = false, onCode, children }: Props) {
  const { t } = useTranslation("lock");
  const colors = useColors();
  const [typed, setTyped] = useState("");
  useAnnounceChange(prompt);

  function type(digit: string) {
    const code = typed + digit;
    const isComplete = code.length === CODE_LENGTH;
    setTyped(isComplete ? "" : code);
    if (isComplete) onCode(code);
  }

  return (
    <View style={styles.keypad}>
      <View style={styles.prompt}>
        <Bunny width={56} />
        <Heading variant="titleLarge" centered>
          {prompt}
        </Heading>
        <View
          accessible
          role="img"
          aria-label={t("entered", { entered: typed.length })}
          style={styles.dots}
        >
          {PLACES.map((place) => (
            <View
              key={place}
              style={[
                styles.dot,
                { borderColor: colors.primary },
                place < typed.length && { backgroundColor: colors.primary },
              ]}
            />
          ))}
        </View>
        <View style={styles.message}>{children}</View>
      </View>
      <View style={[styles.keys, disabled && styles.disabled]}>
        {DIGITS.map((digit) => (
          <Key
            key={digit}
            label={digit}
            disabled={disabled}
            onPress={() => type(digit)}
          >
            <Text variant="titleLarge">{digit}</Text>
          </Key>
        ))}
        <Key
          label={t("deleteDigit")}
          disabled={disabled}
          onPress={() => setTyped(typed.slice(0, -1))}
        >
          <Icon name="backspace-outline" />
        </Key>
      </View>
    </View>
  );
}

type KeyProps = PropsWithChildren<{
  label: string;
  disabled: boolean;
  onPress: () => void;
}>;

function Key({ label, disabled, onPress, children }: KeyProps) {
  const colors = useColors();
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={onPress}
      style={[styles.key, { backgroundColor: colors.surface }]}
    >
      {children}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  keypad: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 12,
    paddingTop: 12,
  },
  prompt: { alignItems: "center", gap: 12 },
  dots: { flexDirection: "row", gap: 16 },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2 },
  message: { minHeight: 48, justifyContent: "center" },
  keys: {
    width: 3 * KEY_WIDTH + 2 * KEY_GAP,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: KEY_GAP,
  },
  key: {
    width: KEY_WIDTH,
    minHeight: 60,
    borderRadius: 24,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.4 },
});
