import { useTranslation } from "react-i18next";
import type { IconName } from "@/components/ui/Icon";
import { LinkCard } from "@/components/ui/LinkCard";
import type { ArticleId } from "@/data/articles/article";
import { useSelect } from "@/hooks/useApp";
import { articlesIn } from "@/services/articles";
import { selectLanguage } from "@/stores/selectors";

const ICONS: Record<ArticleId, IconName> = {
  "first-period": "flower-outline",
  cramps: "tea-outline",
  products: "bag-personal-outline",
  pms: "weather-partly-cloudy",
  normal: "sprout-outline",
};

export function ArticleList() {
  const { t } = useTranslation("learn");
  const language = useSelect(selectLanguage);

  return articlesIn(language).map(({ id, title, minutes }) => (
    <LinkCard
      key={id}
      icon={ICONS[id]}
      title={title}
      text={t("minutes", { count: minutes })}
      href={{ pathname: "/article/[id]", params: { id } }}
    />
  ));
}
