import { router, useLocalSearchParams, useNavigation } from "expo-router";
import type { ReactElement } from "react";
import { Screen } from "@/components/Screen";
import { Loaded } from "@/components/StatusViews";
import { useRecipientQuery } from "@/lib/api/gift-recipients";
import { BottleStep } from "./BottleStep";
import { MemberStep } from "./MemberStep";
import { SendStep } from "./SendStep";

type Draft = { toUserId?: string; spiritId?: string; cellarItemId?: string };

/** Asks for the first thing that the gift still lacks. Each answer opens it again, so Back undoes one step. */
export function GiftScreen(): ReactElement {
  const { toUserId, ...bottle } = useLocalSearchParams<Draft>();
  const goOnWith = useNextStep();

  return (
    <Screen title="Give a gift">
      {toUserId ? (
        <StepsForRecipient toUserId={toUserId} {...bottle} />
      ) : (
        <MemberStep
          onChoose={({ id }) => goOnWith({ ...bottle, toUserId: id })}
        />
      )}
    </Screen>
  );
}

function StepsForRecipient({
  toUserId,
  spiritId,
  cellarItemId,
}: Draft & { toUserId: string }): ReactElement {
  const query = useRecipientQuery(toUserId);
  const wholeFlow = useNavigation().getParent();
  const goOnWith = useNextStep();

  return (
    <Loaded query={query}>
      {(recipient) =>
        spiritId ? (
          <SendStep
            recipient={recipient}
            choice={{ spiritId, cellarItemId }}
            onChangeBottle={() =>
              router.replace({ pathname: "/gift", params: { toUserId } })
            }
            onSent={() => wholeFlow?.goBack()}
          />
        ) : (
          <BottleStep
            recipient={recipient}
            onChoose={(choice) => goOnWith({ ...choice, toUserId })}
          />
        )
      }
    </Loaded>
  );
}

/** Each step is this same route, so it has to be pushed, and a double tap must not push it twice. */
function useNextStep(): (params: Draft) => void {
  const navigation = useNavigation();

  return (params) => {
    if (navigation.isFocused()) router.push({ pathname: "/gift", params });
  };
}
