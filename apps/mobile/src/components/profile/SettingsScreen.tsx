import { router } from "expo-router";
import type { ReactElement } from "react";
import { AccountDataRows } from "@/components/account/AccountDataRows";
import { CardFrame } from "@/components/Card";
import { MenuRow } from "@/components/MenuRow";
import { CountNearbyRow } from "@/components/nearby/CountNearbyRow";
import { Page } from "@/components/Page";
import { Screen } from "@/components/Screen";
import { SignOutRow } from "@/components/sync/SignOutRow";
import { SyncRow } from "@/components/sync/SyncRow";
import { TasteSharingRow } from "@/components/taste/TasteSharingRow";
import { Caption, Heading } from "@/components/Text";
import { useAttempt } from "@/hooks/use-attempt";
import { useServerPage } from "@/hooks/use-server-page";
import { selectUser } from "@/store/account/slice";
import { changeUser } from "@/store/account/thunks";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { layout } from "@/styles/layout";
import { DisplayNameRow } from "./DisplayNameRow";
import { PhoneSettingsRows } from "./PhoneSettingsRows";

export function SettingsScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const user = useAppSelector(selectUser);
  if (!user) return null;

  return (
    <Screen title="Settings">
      <Page>
        <Heading>What others see</Heading>
        <CardFrame>
          <DisplayNameRow displayName={user.displayName} />
          <TasteSharingRow
            isOn={user.shareTaste}
            onChange={(shareTaste) =>
              attempt(() => dispatch(changeUser({ shareTaste })))
            }
          />
          <CountNearbyRow />
          <MenuRow
            icon="account-cancel-outline"
            label="Blocked members"
            onPress={() => router.navigate("/blocked")}
          />
        </CardFrame>

        <Heading>On this phone</Heading>
        <CardFrame>
          <PhoneSettingsRows />
          <SyncRow />
        </CardFrame>

        <Heading>About Copita</Heading>
        <CardFrame>
          <AboutRows />
        </CardFrame>

        <Heading>Account</Heading>
        <CardFrame>
          <SignOutRow />
          <AccountDataRows />
        </CardFrame>
        <Caption style={layout.centredText}>Signed in as {user.authId}</Caption>
      </Page>
    </Screen>
  );
}

function AboutRows(): ReactElement {
  const openPage = useServerPage();

  return (
    <>
      <MenuRow
        icon="file-document-outline"
        label="Terms"
        onPress={() => openPage("/terms")}
      />
      <MenuRow
        icon="shield-lock-outline"
        label="Privacy"
        onPress={() => openPage("/privacy")}
      />
      <MenuRow
        icon="email-outline"
        label="Contact"
        onPress={() => openPage("/contact")}
      />
      <MenuRow
        icon="information-outline"
        label="Credits"
        onPress={() => router.navigate("/credits")}
      />
    </>
  );
}
