import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keypad } from "@/components/lock/Keypad";
import { Message } from "@/components/ui/Message";

/** Asks for a new code twice, until the two match. */
export function NewCode({ onChosen }: { onChosen: (code: string) => void }) {
  const { t } = useTranslation("lock");
  const [first, setFirst] = useState<string | null>(null);
  const [mismatched, setMismatched] = useState(false);

  function take(code: string) {
    if (first === null) {
      setFirst(code);
      setMismatched(false);
    } else if (code === first) {
      onChosen(code);
    } else {
      setFirst(null);
      setMismatched(true);
    }
  }

  return (
    <Keypad prompt={t(first === null ? "choose" : "repeat")} onCode={take}>
      {mismatched && <Message text={t("mismatch")} />}
    </Keypad>
  );
}
