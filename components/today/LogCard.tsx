import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DayPicker } from "@/components/calendar/DayPicker";
import { LogControls } from "@/components/log/LogControls";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Message } from "@/components/ui/Message";
import { Heading } from "@/components/ui/Text";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useSelect } from "@/hooks/useApp";
import { useLoggingDay } from "@/hooks/useLoggingDay";
import { selectDateWording } from "@/stores/selectors";
import type { Day } from "@/utils/days";

/** Today's log controls, which can be pointed at an earlier day. */
export function LogCard({ onLogged }: { onLogged: () => void }) {
  const { t } = useTranslation("today");
  const { dayTitle } = useSelect(selectDateWording);
  const { day, isEarlier, isPicking, startPicking, pick, backToToday } =
    useLoggingDay();

  if (isPicking) return <PickerCard onPick={pick} onCancel={backToToday} />;

  return (
    <Card>
      <TopRow title={dayTitle(day)}>
        {isEarlier ? (
          <Button look="link" label={t("backToToday")} onPress={backToToday} />
        ) : (
          <Button
            look="link"
            icon="calendar-edit"
            label={t("anotherDay")}
            onPress={startPicking}
          />
        )}
      </TopRow>
      {isEarlier && <Message text={t("pastDay")} />}
      <LogControls day={day} onLogged={onLogged} />
    </Card>
  );
}

function PickerCard({
  onPick,
  onCancel,
}: {
  onPick: (day: Day) => void;
  onCancel: () => void;
}) {
  const { t } = useTranslation(["today", "common"]);
  useAndroidBack(onCancel);

  return (
    <Card>
      <TopRow title={t("pickDay")}>
        <Button look="link" label={t("common:cancel")} onPress={onCancel} />
      </TopRow>
      <DayPicker onPick={onPick} />
    </Card>
  );
}

function TopRow({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.topRow}>
      <Heading variant="titleSmall" style={styles.title}>
        {title}
      </Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  topRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    marginVertical: -8,
  },
  title: { flexGrow: 1, flexBasis: "45%" },
});
