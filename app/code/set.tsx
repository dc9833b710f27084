import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CodeCheck } from "@/components/lock/CodeCheck";
import { NewCode } from "@/components/lock/NewCode";
import { leaveScreen } from "@/components/ui/leaveScreen";
import { Screen } from "@/components/ui/Screen";
import { TitleBar } from "@/components/ui/TitleBar";
import { useActions, useSelect } from "@/hooks/useApp";
import { selectHasCode } from "@/stores/selectors";

export default function SetCodeScreen() {
  const { t } = useTranslation("lock");
  const { setCode } = useActions();
  const hasCode = useSelect(selectHasCode);
  const [needsCurrent, setNeedsCurrent] = useState(hasCode);

  async function save(code: string) {
    await setCode(code);
    leaveScreen();
  }

  return (
    <Screen header={<TitleBar title={t("title")} exit="back" />}>
      {needsCurrent ? (
        <CodeCheck
          prompt={t("enterCurrent")}
          onRight={() => setNeedsCurrent(false)}
        />
      ) : (
        <NewCode onChosen={save} />
      )}
    </Screen>
  );
}
