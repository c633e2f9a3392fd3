import { REPORT_REASONS, type ReportReason } from "@copita/validators/report";
import type { ReactElement } from "react";
import { ChoiceSheet } from "@/components/ChoiceSheet";
import { useNotice } from "@/contexts/notices";
import { useAttempt } from "@/hooks/use-attempt";
import { REASON_LABELS } from "./reasons";

const CHOICES = REPORT_REASONS.map((value) => ({
  value,
  label: REASON_LABELS[value],
}));

interface ReportSheetProps {
  title: string;
  onReport: (reason: ReportReason) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a reason, sends the report and says how that went. */
export function ReportSheet({
  title,
  onReport,
  onClose,
}: ReportSheetProps): ReactElement {
  const attempt = useAttempt();
  const showNotice = useNotice();

  async function report(reason: ReportReason): Promise<void> {
    await onReport(reason);
    showNotice("Thank you. We have your report.");
  }

  return (
    <ChoiceSheet
      title={title}
      choices={CHOICES}
      chosen={null}
      onChoose={(reason) => attempt(() => report(reason))}
      onClose={onClose}
    />
  );
}
