import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keypad } from "@/components/lock/Keypad";
import { Message } from "@/components/ui/Message";
import { QuietText } from "@/components/ui/Text";
import { useAnnounceChange } from "@/hooks/useAnnounceChange";
import { useActions } from "@/hooks/useApp";
import { useSecondsToWait } from "@/hooks/useSecondsToWait";

/** A screen reader hears the countdown this many seconds apart. */
const SPOKEN_STEP = 10;

/** Asks for the current code until it is right. */
export function CodeCheck({
  prompt,
  onRight,
}: {
  prompt: string;
  onRight: () => void;
}) {
  const { t } = useTranslation("lock");
  const { checkCode } = useActions();
  const seconds = useSecondsToWait();
  const [wasWrong, setWasWrong] = useState(false);

  const isWaiting = seconds > 0;
  const countdown = t("wait", { count: seconds });
  useAnnounceChange(
    isWaiting && seconds % SPOKEN_STEP === 0 ? countdown : undefined,
  );
  if (isWaiting && wasWrong) setWasWrong(false);

  async function check(code: string) {
    setWasWrong(false);
    if (await checkCode(code)) onRight();
    else setWasWrong(true);
  }

  return (
    <Keypad prompt={prompt} disabled={isWaiting} onCode={check}>
      {isWaiting && (
        <QuietText role="timer" centered>
          {countdown}
        </QuietText>
      )}
      {wasWrong && <Message text={t("wrong")} />}
    </Keypad>
  );
}
