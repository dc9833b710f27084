import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { Bunny } from "@/components/bunny/Bunny";
import { Card } from "@/components/ui/Card";

/** A card on which Bloom says something. */
export function BunnyCard({ children }: PropsWithChildren) {
  return (
    <Card style={styles.card}>
      <Bunny width={48} />
      <View style={styles.words}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 16 },
  words: { flex: 1 },
});
