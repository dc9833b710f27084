import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { useColors } from "@/hooks/useColors";

/** The mark under a day that has a log but is no period day. */
export function SmallMark({ spotting }: { spotting: boolean }) {
  const colors = useColors();
  return spotting ? (
    <Icon name="water" size={12} color="primary" />
  ) : (
    <View style={[styles.dot, { backgroundColor: colors.secondary }]} />
  );
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, borderRadius: 3 },
});
