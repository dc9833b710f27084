import { useTranslation } from "react-i18next";
import { IconChoice, type OptionIcon } from "@/components/log/IconChoice";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Heading, QuietText } from "@/components/ui/Text";
import {
  BODY_FEELINGS,
  FLOWS,
  type Flow,
  MOODS,
  type Mood,
} from "@/constants/logOptions";
import { useActions, useSelect } from "@/hooks/useApp";
import { useLogFeedback } from "@/hooks/useLogFeedback";
import { NOTHING_LOGGED } from "@/services/dayLog";
import { selectAccess, selectLog } from "@/stores/selectors";
import type { Day } from "@/utils/days";

const FLOW_ICONS: Record<Flow, OptionIcon> = {
  none: { name: "water-off-outline", size: 24 },
  spotting: { name: "water-outline", size: 16 },
  light: { name: "water", size: 18 },
  medium: { name: "water", size: 24 },
  heavy: { name: "water", size: 30 },
};

const MOOD_ICONS: Record<Mood, OptionIcon> = {
  happy: { name: "emoticon-excited-outline", size: 26 },
  calm: { name: "emoticon-happy-outline", size: 26 },
  sad: { name: "emoticon-sad-outline", size: 26 },
  cranky: { name: "emoticon-angry-outline", size: 26 },
  anxious: { name: "emoticon-confused-outline", size: 26 },
};

/** Flow, mood and body for one day. Each tap is saved at once. */
export function LogControls({
  day,
  onLogged,
}: {
  day: Day;
  onLogged?: () => void;
}) {
  const { t } = useTranslation("log");
  const log = useSelect((state) => selectLog(state, day)) ?? NOTHING_LOGGED;
  const { mayLog } = useSelect(selectAccess);
  const { toggleFlow, toggleMood, toggleBodyFeeling } = useActions();
  const respond = useLogFeedback(onLogged);

  return (
    <>
      {!mayLog && <QuietText>{t("readOnly")}</QuietText>}
      <IconChoice
        title={t("flow.title")}
        options={FLOWS}
        icons={FLOW_ICONS}
        chosen={log.flow}
        nameOf={(flow) => t(`flow.${flow}`)}
        onPress={(flow) => respond(toggleFlow(day, flow))}
      />
      <IconChoice
        title={t("mood.title")}
        options={MOODS}
        icons={MOOD_ICONS}
        chosen={log.mood}
        nameOf={(mood) => t(`mood.${mood}`)}
        onPress={(mood) => respond(toggleMood(day, mood))}
      />
      <Heading>{t("body.title")}</Heading>
      <ChipGroup>
        {BODY_FEELINGS.map((feeling) => (
          <Chip
            key={feeling}
            role="checkbox"
            label={t(`body.${feeling}`)}
            checked={log.body.includes(feeling)}
            onPress={() => respond(toggleBodyFeeling(day, feeling))}
          />
        ))}
      </ChipGroup>
    </>
  );
}
