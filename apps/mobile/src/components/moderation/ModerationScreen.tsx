import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { CodeManager } from "@/components/code/CodeManager";
import { SpiritSearch } from "@/components/search/SpiritSearch";
import { Segments } from "@/components/Segments";
import {
  useQueuedSuggestionsQuery,
  useReportedCasesQuery,
} from "@/lib/api/moderation";
import { ModeratorScreen } from "./ModeratorScreen";
import { ReportQueue } from "./ReportQueue";
import { SuggestionQueue } from "./SuggestionQueue";

type Desk = "reports" | "suggestions" | "catalog" | "codes";

export function ModerationScreen(): ReactElement {
  return (
    <ModeratorScreen title="Moderation">
      <Desks />
    </ModeratorScreen>
  );
}

function Desks(): ReactElement {
  const [desk, setDesk] = useState<Desk>("reports");
  const reports = useReportedCasesQuery().data?.items.length;
  const suggestions = useQueuedSuggestionsQuery().data?.items.length;

  return (
    <>
      <Segments<Desk>
        segments={[
          { value: "reports", label: "Reports", count: reports },
          { value: "suggestions", label: "Suggestions", count: suggestions },
          { value: "catalog", label: "Catalog" },
          { value: "codes", label: "Codes" },
        ]}
        chosen={desk}
        onChoose={setDesk}
      />
      {desk === "reports" && <ReportQueue />}
      {desk === "suggestions" && <SuggestionQueue />}
      {desk === "catalog" && (
        <SpiritSearch
          onPick={({ id }) => router.navigate(`/edit-spirit/${id}`)}
        />
      )}
      {desk === "codes" && <CodeManager />}
    </>
  );
}
