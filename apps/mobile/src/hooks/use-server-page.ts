import { Linking } from "react-native";
import { useDevice } from "@/contexts/device";
import { useAttempt } from "./use-attempt";

/** Opens one of the server's own pages in the browser. */
export function useServerPage(): (
  path: "/terms" | "/privacy" | "/contact",
) => void {
  const { apiUrl } = useDevice();
  const attempt = useAttempt();

  return (path) => attempt(() => Linking.openURL(apiUrl + path));
}
