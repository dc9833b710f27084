import { useTranslation } from "react-i18next";
import { LinkCard } from "@/components/ui/LinkCard";

export function ParentsLink() {
  const { t } = useTranslation("parents");
  return (
    <LinkCard
      icon="shield-lock-outline"
      title={t("title")}
      text={t("summary")}
      href="/parents"
    />
  );
}
