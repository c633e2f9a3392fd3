import type { CellarItem } from "@copita/validators/cellar";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MessageView } from "@/components/StatusViews";
import { selectCellarItem } from "@/store/cellar/selectors";
import { selectIsCellarLoaded } from "@/store/cellar/slice";
import { useAppSelector } from "@/store/hooks";
import { FirstLoad } from "./FirstLoad";

/** Hands on the bottle that the route names, or says why there is none. */
export function RoutedBottle({
  children,
}: {
  children: (item: CellarItem) => ReactNode;
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useAppSelector((state) => selectCellarItem(state, id));
  const isLoaded = useAppSelector(selectIsCellarLoaded);

  if (item) return children(item);
  if (!isLoaded) return <FirstLoad />;
  return (
    <MessageView
      icon="bottle-wine-outline"
      title="No longer in your cellar"
      message="This bottle was deleted or given away."
    />
  );
}
