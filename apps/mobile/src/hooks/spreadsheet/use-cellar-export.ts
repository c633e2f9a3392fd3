import { toCsv } from "@copita/common/spreadsheet/export-format";
import { useDevice } from "@/contexts/device";
import { useNotice } from "@/contexts/notices";
import { useAttempt } from "@/hooks/use-attempt";
import { toDay } from "@/lib/days";
import { selectCellarItems } from "@/store/cellar/selectors";
import { selectIsCellarLoaded } from "@/store/cellar/slice";
import { useAppSelector } from "@/store/hooks";

/** Shares the cellar as the phone has it, so it works offline and includes waiting changes. */
export function useCellarExport(): () => Promise<void> {
  const { files } = useDevice();
  const attempt = useAttempt();
  const showNotice = useNotice();
  const items = useAppSelector(selectCellarItems);
  const isLoaded = useAppSelector(selectIsCellarLoaded);

  return async () => {
    if (!isLoaded)
      return showNotice("Your cellar has not loaded on this phone yet.");
    if (items.length === 0)
      return showNotice("There is nothing to export yet.");

    await attempt(() =>
      files.share({
        name: `copita-cellar-${toDay(new Date())}.csv`,
        type: "text/csv",
        text: toCsv(items),
      }),
    );
  };
}
