import { createContext, use } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { RunningApp } from "@/stores/runningApp";
import type { State } from "@/stores/state";

export const RunningAppContext = createContext<RunningApp | null>(null);

function useRunningApp(): RunningApp {
  const app = use(RunningAppContext);
  if (!app) throw new Error("The app's data has not been opened.");
  return app;
}

/** Redraws only when the selected value, or one of its fields, changes. */
export function useSelect<Value>(selector: (state: State) => Value): Value {
  return useStore(useRunningApp().store, useShallow(selector));
}

export function useActions(): RunningApp["actions"] {
  return useRunningApp().actions;
}
