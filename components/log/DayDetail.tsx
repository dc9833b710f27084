import { useTranslation } from "react-i18next";
import { BunnyCard } from "@/components/bunny/BunnyCard";
import { LogControls } from "@/components/log/LogControls";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { Heading, QuietText } from "@/components/ui/Text";
import { TitleBar } from "@/components/ui/TitleBar";
import { useAnnounceChange } from "@/hooks/useAnnounceChange";
import { useActions, useSelect } from "@/hooks/useApp";
import { useLogFeedback } from "@/hooks/useLogFeedback";
import {
  selectAccess,
  selectDateWording,
  selectLog,
  selectMarks,
  selectPeriodDay,
} from "@/stores/selectors";
import { type Day, plusDays } from "@/utils/days";

export function DayDetail({
  day,
  onShowDay,
}: {
  day: Day;
  onShowDay: (day: Day) => void;
}) {
  const { t } = useTranslation("log");
  const title = useSelect(selectDateWording).dayTitle(day);
  const { isFuture, guess } = useSelect((state) => selectMarks(state, day));
  const hasLog = useSelect((state) => selectLog(state, day) !== undefined);
  const { clearDay } = useActions();
  const respond = useLogFeedback();
  useAnnounceChange(title);

  return (
    <Screen
      header={
        <TitleBar title={title} exit="close">
          <IconButton
            look="accent"
            icon="chevron-left"
            label={t("previousDay")}
            onPress={() => onShowDay(plusDays(day, -1))}
          />
          <IconButton
            look="accent"
            icon="chevron-right"
            label={t("nextDay")}
            onPress={() => onShowDay(plusDays(day, 1))}
          />
        </TitleBar>
      }
    >
      {isFuture ? (
        <BunnyCard>
          <Heading>{t("future.title")}</Heading>
          <QuietText>{t(guess ? "future.inWindow" : "future.text")}</QuietText>
        </BunnyCard>
      ) : (
        <DayEditor day={day} />
      )}
      {hasLog && (
        <Button label={t("clear")} onPress={() => respond(clearDay(day))} />
      )}
    </Screen>
  );
}

function DayEditor({ day }: { day: Day }) {
  const { t } = useTranslation("log");
  const periodDay = useSelect((state) => selectPeriodDay(state, day));
  const { mayLog } = useSelect(selectAccess);

  return (
    <>
      <BunnyCard>
        <Heading>
          {periodDay ? t("periodDay", { day: periodDay }) : t("howWasIt")}
        </Heading>
        {mayLog && <QuietText>{t("savedAtOnce")}</QuietText>}
      </BunnyCard>
      <Card>
        <LogControls day={day} />
      </Card>
    </>
  );
}
