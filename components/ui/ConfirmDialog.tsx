import { use, useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from "react-native";
import { Modal, Portal } from "react-native-paper";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { DialogOpenContext } from "@/components/ui/DialogHost";
import { QuietText } from "@/components/ui/Text";
import { CARD_RADIUS } from "@/constants/theme";

type Props = {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Open while mounted. Android's Back, or a tap outside it, cancels. */
export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  onConfirm,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  // In points, because on iOS Paper applies a percentage twice.
  const { width, height } = useWindowDimensions();
  const size = { width: Math.min(width - 32, 400), maxHeight: height * 0.8 };
  const setOpen = use(DialogOpenContext);

  useEffect(() => {
    Keyboard.dismiss();
    setOpen(true);
    return () => setOpen(false);
  }, [setOpen]);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel={t("close")}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView style={[styles.scroll, size]}>
          <Card title={title} style={styles.card}>
            <QuietText>{text}</QuietText>
            <Button label={confirmLabel} onPress={onConfirm} />
            <Button look="filled" label={t("cancel")} onPress={onCancel} />
          </Card>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    borderRadius: CARD_RADIUS,
  },
  scroll: { flexGrow: 0, borderRadius: CARD_RADIUS },
  card: { padding: 24 },
});
