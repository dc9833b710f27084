import { StyleSheet, View } from "react-native";
import { Card, type CardProps } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Heading, QuietText } from "@/components/ui/Text";

type Props = Pick<CardProps, "tone" | "children"> & {
  icon: IconName;
  title: string;
  text: string;
};

export function Note({ icon, title, text, tone = "warm", children }: Props) {
  return (
    <Card tone={tone}>
      <View style={styles.row}>
        <Icon
          name={icon}
          size={26}
          color={tone === "warm" ? "onSurface" : "secondary"}
        />
        <View style={styles.words}>
          <Heading>{title}</Heading>
          <QuietText>{text}</QuietText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12 },
  words: { flex: 1, gap: 4 },
});
