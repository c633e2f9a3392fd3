import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useDevice } from "@/contexts/device";
import type { Access } from "@/lib/device/access";

interface CameraPermission {
  /** Null until the system has answered. */
  access: Access | null;
  ask(): Promise<void>;
}

export function useCameraAccess(): CameraPermission {
  const { camera } = useDevice();
  const [access, setAccess] = useState<Access | null>(null);

  useEffect(() => {
    const check = (): void => void camera.checkAccess().then(setAccess);
    check();
    // The member may be coming back from the system's settings.
    const subscription = AppState.addEventListener("change", check);
    return () => subscription.remove();
  }, [camera]);

  return { access, ask: () => camera.askForAccess().then(setAccess) };
}
