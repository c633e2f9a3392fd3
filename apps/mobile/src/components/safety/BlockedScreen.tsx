import type { MemberName } from "@copita/validators/user";
import type { ReactElement } from "react";
import { CardFrame } from "@/components/Card";
import { MemberWithAction } from "@/components/member/MemberWithAction";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { Loaded, MessageView } from "@/components/StatusViews";
import { useBlockedQuery, useSetBlockedMutation } from "@/lib/api/safety";

export function BlockedScreen(): ReactElement {
  const query = useBlockedQuery();

  return (
    <Screen title="Blocked members">
      <Page onRefresh={() => query.refetch().unwrap()}>
        <Loaded query={query}>
          {({ items }) => <BlockedMembers members={items} />}
        </Loaded>
      </Page>
    </Screen>
  );
}

function BlockedMembers({ members }: { members: MemberName[] }): ReactElement {
  const [setBlocked] = useSetBlockedMutation();
  if (members.length === 0) {
    return (
      <MessageView
        icon="account-cancel-outline"
        title="No one is blocked"
        message="To block someone, tap their name on a review or a gift."
      />
    );
  }

  return (
    <CardFrame>
      {members.map((member) => (
        <MemberWithAction
          key={member.id}
          member={member}
          label="Unblock"
          onPress={() =>
            setBlocked({ id: member.id, isBlocked: false }).unwrap()
          }
        />
      ))}
    </CardFrame>
  );
}
