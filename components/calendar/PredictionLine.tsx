import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { QuietText } from "@/components/ui/Text";
import { useSelect } from "@/hooks/useApp";
import type { Outlook } from "@/services/outlook";
import { selectDateWording, selectOutlook } from "@/stores/selectors";
import type { DateWording } from "@/utils/dateWording";

/** What Bloom says today about the next period. */
export function PredictionLine() {
  const { t } = useTranslation("prediction");
  const wording = useSelect(selectDateWording);
  const outlook = useSelect(selectOutlook);
  return <QuietText>{say(outlook, t, wording)}</QuietText>;
}

function say(
  outlook: Outlook,
  t: TFunction<"prediction">,
  wording: DateWording,
): string {
  switch (outlook.kind) {
    case "periodDay":
      return t(
        outlook.daysToNext ? "outlook.periodDayAndNext" : "outlook.periodDay",
        outlook,
      );
    case "afterWindow":
      return t("outlook.afterWindow", { date: wording.date(outlook.guessed) });
    default:
      return t(`outlook.${outlook.kind}`, outlook);
  }
}
