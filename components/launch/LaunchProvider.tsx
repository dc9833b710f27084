import { type PropsWithChildren, useEffect, useState } from "react";
import { LauncherContext } from "@/hooks/useLauncher";
import type { PlatformParts } from "@/platform/parts";
import { createLauncher } from "@/stores/launcher";

/** Opens the app's data with the parts that the entry point handed in. */
export function LaunchProvider({
  platform,
  children,
}: PropsWithChildren<{ platform: PlatformParts }>) {
  const [launcher] = useState(() => createLauncher(platform));

  useEffect(() => {
    launcher.open();
    return () => {
      launcher.close();
    };
  }, [launcher]);

  return <LauncherContext value={launcher}>{children}</LauncherContext>;
}
