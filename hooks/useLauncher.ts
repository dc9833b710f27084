import { createContext, use } from "react";
import type { Launcher } from "@/stores/launcher";

export const LauncherContext = createContext<Launcher | null>(null);

export function useLauncher(): Launcher {
  const launcher = use(LauncherContext);
  if (!launcher)
    throw new Error("No entry point handed in the platform parts.");
  return launcher;
}
