import type { ReactElement } from "react";
import { CardFrame } from "@/components/Card";
import { MemberWithAction } from "@/components/member/MemberWithAction";
import { Page } from "@/components/Page";
import { Loaded, MessageView } from "@/components/StatusViews";
import { Heading } from "@/components/Text";
import {
  useReportedCasesQuery,
  useRuleOnMemberMutation,
  useSuspendedQuery,
} from "@/lib/api/moderation";
import { ReportCard } from "./ReportCard";

export function ReportQueue(): ReactElement {
  const query = useReportedCasesQuery();

  return (
    <Page onRefresh={() => query.refetch().unwrap()}>
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <MessageView
              icon="check-all"
              title="No open reports"
              message="Pull down to look again."
            />
          ) : (
            items.map((reported) => (
              <ReportCard key={reported.id} reported={reported} />
            ))
          )
        }
      </Loaded>
      <SuspendedMembers />
    </Page>
  );
}

function SuspendedMembers(): ReactElement | null {
  const members = useSuspendedQuery().data?.items ?? [];
  const [ruleOnMember] = useRuleOnMemberMutation();
  if (members.length === 0) return null;

  return (
    <>
      <Heading>Suspended</Heading>
      <CardFrame>
        {members.map((member) => (
          <MemberWithAction
            key={member.id}
            member={member}
            label="Restore"
            onPress={() =>
              ruleOnMember({ id: member.id, ruling: "restore" }).unwrap()
            }
          />
        ))}
      </CardFrame>
    </>
  );
}
