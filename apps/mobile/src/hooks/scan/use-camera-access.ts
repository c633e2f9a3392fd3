import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useDevice } from "@/contexts/device";
import type { CameraAccess } from "@/lib/device/camera";

interface CameraPermission {
  /** Null until the system has answered. */
  access: CameraAccess | null;
  ask(): Promise<void>;
}

export function useCameraAccess(): CameraPermission {
  const { camera } = useDevice();
  const [access, setAccess] = useState<CameraAccess | null>(null);

  useEffect(() => {
    const check = (): void => void camera.checkAccess().then(setAccess);
    check();
    // The member may be coming back from the system's settings.
    const subscription = AppState.addEventListener("change", check);
    return () => subscription.remove();
  }, [camera]);

  return { access, ask: () => camera.askForAccess().then(setAccess) };
}
