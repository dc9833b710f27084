import { useTranslation } from "react-i18next";
import { BunnyGreeting } from "@/components/bunny/BunnyGreeting";
import { EraseButton } from "@/components/settings/EraseButton";
import { Button } from "@/components/ui/Button";
import { DialogHost } from "@/components/ui/DialogHost";
import { Screen } from "@/components/ui/Screen";
import { useLauncher } from "@/hooks/useLauncher";
import type { StorageTrouble } from "@/stores/launcher";

export function TroubleScreen({ trouble }: { trouble: StorageTrouble }) {
  const { t } = useTranslation(["storage", "common"]);
  const { open, erase } = useLauncher();
  const wasErasing = trouble === "eraseFailed";

  return (
    <DialogHost>
      <Screen>
        <BunnyGreeting
          title={t(`${trouble}.title`)}
          text={t(`${trouble}.text`)}
        />
        <Button
          look="filled"
          label={t("common:tryAgain")}
          onPress={wasErasing ? erase : open}
        />
        {wasErasing ? (
          <Button label={t("backToApp")} onPress={open} />
        ) : (
          <EraseButton />
        )}
      </Screen>
    </DialogHost>
  );
}
