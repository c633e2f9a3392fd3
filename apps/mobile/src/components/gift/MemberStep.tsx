import { MAX_MEMBERS_FOUND } from "@copita/validators/gift";
import type { MemberName } from "@copita/validators/user";
import { type ReactElement, useState } from "react";
import { CardFrame } from "@/components/Card";
import { MemberButton } from "@/components/member/MemberLine";
import { Page } from "@/components/Page";
import { SearchBox } from "@/components/SearchBox";
import { Loaded, MessageView, OfflineView } from "@/components/StatusViews";
import { Caption, Heading } from "@/components/Text";
import { useDebounced } from "@/hooks/use-debounced";
import { useRecipientSearchQuery } from "@/lib/api/gift-recipients";
import { useAppSelector } from "@/store/hooks";
import { selectIsOnline } from "@/store/network";

interface MemberStepProps {
  onChoose: (member: MemberName) => void;
}

export function MemberStep({ onChoose }: MemberStepProps): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const [text, setText] = useState("");
  const wanted = useDebounced(text.trim());

  return (
    <Page>
      <SearchBox label="Search members" text={text} onChangeText={setText} />
      {isOnline ? (
        <Members wanted={wanted} onChoose={onChoose} />
      ) : (
        <OfflineView />
      )}
    </Page>
  );
}

function Members({
  wanted,
  onChoose,
}: MemberStepProps & { wanted: string }): ReactElement {
  const query = useRecipientSearchQuery(wanted);
  // Earlier members may stand in while others load, but not after a failure.
  const data =
    query.error || !query.data?.items.length ? query.currentData : query.data;

  return (
    <Loaded query={{ ...query, data }}>
      {({ items }) =>
        items.length === 0 ? (
          <NoMembers wanted={wanted} />
        ) : (
          <>
            <Heading>{wanted === "" ? "Recent" : "Members"}</Heading>
            <CardFrame>
              {items.map((member) => (
                <MemberButton
                  key={member.id}
                  member={member}
                  onPress={onChoose}
                />
              ))}
            </CardFrame>
            {items.length === MAX_MEMBERS_FOUND && (
              <Caption>
                Not here? Add the tag from their profile, as in Sam #4K7Q.
              </Caption>
            )}
          </>
        )
      }
    </Loaded>
  );
}

function NoMembers({ wanted }: { wanted: string }): ReactElement {
  return wanted === "" ? (
    <MessageView
      icon="gift-outline"
      title="Who is it for?"
      message="Search for a member by their display name."
    />
  ) : (
    <MessageView
      icon="account-search-outline"
      title="No member found"
      message="Check the spelling, or ask them for the name on their profile."
    />
  );
}
