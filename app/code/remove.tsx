import { useTranslation } from "react-i18next";
import { CodeCheck } from "@/components/lock/CodeCheck";
import { leaveScreen } from "@/components/ui/leaveScreen";
import { Screen } from "@/components/ui/Screen";
import { TitleBar } from "@/components/ui/TitleBar";
import { useActions } from "@/hooks/useApp";

export default function RemoveCodeScreen() {
  const { t } = useTranslation("lock");
  const { removeCode } = useActions();

  function remove() {
    removeCode();
    leaveScreen();
  }

  return (
    <Screen header={<TitleBar title={t("remove")} exit="back" />}>
      <CodeCheck prompt={t("enterCurrent")} onRight={remove} />
    </Screen>
  );
}
