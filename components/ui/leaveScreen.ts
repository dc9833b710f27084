import { router } from "expo-router";

/** A link that arrived while the app was locked has no screen beneath it. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
