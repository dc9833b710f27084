import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { ChipChoice } from "@/components/ui/ChipChoice";
import {
  LANGUAGE_NAMES,
  LANGUAGE_SETTINGS,
  LANGUAGES,
} from "@/constants/languages";
import { useActions, useSelect } from "@/hooks/useApp";
import { selectLanguage } from "@/stores/selectors";

/** Without `offerAuto`, Auto shows as the language that it stands for. */
export function LanguageCard({ offerAuto }: { offerAuto: boolean }) {
  const { t } = useTranslation("settings");
  const chosen = useSelect((state) =>
    offerAuto ? state.settings.language : selectLanguage(state),
  );
  const { setLanguage } = useActions();

  return (
    <Card title={t("language")}>
      <ChipChoice
        label={t("language")}
        options={offerAuto ? LANGUAGE_SETTINGS : LANGUAGES}
        chosen={chosen}
        nameOf={(option) =>
          option === "auto" ? t("auto") : LANGUAGE_NAMES[option]
        }
        onChoose={setLanguage}
      />
    </Card>
  );
}
