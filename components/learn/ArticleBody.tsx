import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Heading, Text } from "@/components/ui/Text";
import { type Block, blocksOf } from "@/services/articles";

export function ArticleBody({ body }: { body: string }) {
  return (
    <Card style={styles.card}>
      {blocksOf(body).map((block) => (
        <ArticleBlock key={block.text} {...block} />
      ))}
    </Card>
  );
}

function ArticleBlock({ kind, text }: Block) {
  switch (kind) {
    case "heading":
      return (
        <Heading color="primary" style={styles.heading}>
          {text}
        </Heading>
      );
    case "paragraph":
      return <Text variant="bodyLarge">{text}</Text>;
    case "bullet":
      return (
        <View style={styles.bullet}>
          <Text aria-hidden variant="bodyLarge" color="primary">
            •
          </Text>
          <Text variant="bodyLarge" style={styles.bulletText}>
            {text}
          </Text>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  card: { padding: 20 },
  heading: { marginTop: 8 },
  bullet: { flexDirection: "row", gap: 8 },
  bulletText: { flex: 1 },
});
