import { Stack } from "expo-router";
import { Confetti } from "@/components/bunny/Confetti";
import { LaunchGate } from "@/components/launch/LaunchGate";
import { SaveWarning } from "@/components/launch/SaveWarning";
import { Themed } from "@/components/launch/Themed";
import { LockGate } from "@/components/lock/LockGate";
import { DialogHost } from "@/components/ui/DialogHost";
import { useActions, useSelect } from "@/hooks/useApp";
import { useColors } from "@/hooks/useColors";
import { useReduceMotion } from "@/hooks/useReduceMotion";
import { selectOnboarded } from "@/stores/selectors";

/** A screen opened by a link has the tabs beneath it to go back to. */
export const unstable_settings = { anchor: "(tabs)" };

export default function Layout() {
  return (
    <Themed>
      <LaunchGate>
        <LockGate>
          <DialogHost>
            <SaveWarning />
            <Screens />
          </DialogHost>
        </LockGate>
      </LaunchGate>
    </Themed>
  );
}

function Screens() {
  const colors = useColors();
  const onboarded = useSelect(selectOnboarded);
  const confetti = useSelect((state) => state.confetti);
  const { endConfetti } = useActions();
  const reduceMotion = useReduceMotion();

  // These rise like sheets but are no native modals, which would top the cover.
  const sheet = {
    animation: reduceMotion ? "fade" : "slide_from_bottom",
  } as const;

  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: reduceMotion ? "fade" : "default",
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        <Stack.Protected guard={onboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="day/[date]" options={sheet} />
          <Stack.Screen name="guess" />
          <Stack.Screen name="article/[id]" />
          <Stack.Screen name="help" />
          <Stack.Screen name="paywall" options={sheet} />
          <Stack.Screen name="settings" />
          <Stack.Screen name="parents" />
          <Stack.Screen name="code/set" />
          <Stack.Screen name="code/remove" />
        </Stack.Protected>
        <Stack.Protected guard={!onboarded}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
      {confetti && (
        <Confetti size={confetti} still={reduceMotion} onEnd={endConfetti} />
      )}
    </>
  );
}
