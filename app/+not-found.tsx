import { Redirect } from "expo-router";
import { useSelect } from "@/hooks/useApp";
import { selectOnboarded } from "@/stores/selectors";

export default function NotFound() {
  return <Redirect href={useSelect(selectOnboarded) ? "/" : "/welcome"} />;
}
