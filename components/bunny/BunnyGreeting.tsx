import { StyleSheet, View } from "react-native";
import { Bunny } from "@/components/bunny/Bunny";
import { Heading, QuietText } from "@/components/ui/Text";

/** Bloom in the middle of a screen, with its main words beneath. */
export function BunnyGreeting({
  title,
  text,
}: {
  title: string;
  text?: string;
}) {
  return (
    <View style={styles.greeting}>
      <Bunny width={84} />
      <Heading variant="titleLarge" centered>
        {title}
      </Heading>
      {text !== undefined && (
        <QuietText variant="bodyLarge" centered>
          {text}
        </QuietText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingVertical: 12,
  },
});
