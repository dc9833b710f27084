import { useTranslation } from "react-i18next";
import { ForgottenDaysNote } from "@/components/calendar/ForgottenDaysNote";
import { Note } from "@/components/ui/Note";
import { useSelect } from "@/hooks/useApp";
import { selectCareReason, selectHistory } from "@/stores/selectors";

export function CalendarNotes() {
  const { t } = useTranslation("notes");
  const { onlySpotting, prediction } = useSelect(selectHistory);
  const careReason = useSelect(selectCareReason);

  return (
    <>
      <ForgottenDaysNote />
      {onlySpotting && (
        <Note
          icon="water-outline"
          title={t("onlySpotting.title")}
          text={t("onlySpotting.text")}
        />
      )}
      {careReason && (
        <Note
          icon="hand-heart-outline"
          title={t("care.title")}
          text={t(`care.${careReason}`)}
        />
      )}
      {(!prediction || prediction.irregular) && (
        <Note
          icon="sprout-outline"
          title={t("irregular.title")}
          text={t("irregular.text")}
        />
      )}
    </>
  );
}
