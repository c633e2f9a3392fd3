import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useId,
  useState,
} from "react";
import { Keyboard, View } from "react-native";
import { Portal } from "react-native-paper";
import { layout } from "@/styles/layout";

interface Overlays {
  topId: string | undefined;
  /** Puts an overlay on top. Returns the function that takes it away. */
  add: (id: string) => () => void;
}

interface ParentProps {
  children: ReactNode;
}

const OverlayContext = createContext<Overlays | null>(null);

/** Holds the screens, with every sheet and dialog above them. */
export function OverlayHost({ children }: ParentProps): ReactElement {
  const [ids, setIds] = useState<string[]>([]);
  const add = useCallback((id: string) => {
    setIds((open) => [...open, id]);
    return () => setIds((open) => open.filter((other) => other !== id));
  }, []);

  return (
    <OverlayContext value={{ topId: ids.at(-1), add }}>
      <Portal.Host>
        <Layer isCovered={ids.length > 0}>{children}</Layer>
      </Portal.Host>
    </OverlayContext>
  );
}

/** Covers the screen, and any earlier overlay, for as long as it is rendered. */
export function Overlay({ children }: ParentProps): ReactElement {
  const overlays = use(OverlayContext);
  if (!overlays) throw new Error("An overlay needs an OverlayHost above it");
  const { topId, add } = overlays;
  const id = useId();

  useEffect(() => add(id), [add, id]);
  // A keyboard left open by the screen behind would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Layer isCovered={topId !== id}>{children}</Layer>
    </Portal>
  );
}

/** Keeps screen readers out of what is covered. A view that is marked modal hides only its siblings, and only on iOS. */
function Layer({
  isCovered,
  children,
}: ParentProps & { isCovered: boolean }): ReactElement {
  return (
    // Were it flattened, hiding it would move its children to a new native parent, which stops the camera.
    <View aria-hidden={isCovered} collapsable={false} style={layout.fill}>
      {children}
    </View>
  );
}
