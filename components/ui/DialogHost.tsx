import { createContext, type PropsWithChildren, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

export const DialogOpenContext = createContext((_open: boolean) => {});

/** Holds its children's dialogs, and keeps screen readers off what lies behind one. */
export function DialogHost({ children }: PropsWithChildren) {
  const [open, setOpen] = useState(false);
  return (
    <DialogOpenContext value={setOpen}>
      <Portal.Host>
        <View aria-hidden={open} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </DialogOpenContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
