import { Redirect, useLocalSearchParams } from "expo-router";
import { HelpLink } from "@/components/help/HelpLink";
import { ArticleBody } from "@/components/learn/ArticleBody";
import { Screen } from "@/components/ui/Screen";
import { TitleBar } from "@/components/ui/TitleBar";
import { useSelect } from "@/hooks/useApp";
import { articlesIn } from "@/services/articles";
import { selectLanguage } from "@/stores/selectors";

export default function ArticleScreen() {
  const { id } = useLocalSearchParams<"/article/[id]">();
  const article = articlesIn(useSelect(selectLanguage)).find(
    (each) => each.id === id,
  );
  if (!article) return <Redirect href="/learn" />;

  return (
    <Screen header={<TitleBar title={article.title} exit="back" />}>
      <ArticleBody body={article.body} />
      <HelpLink />
    </Screen>
  );
}
