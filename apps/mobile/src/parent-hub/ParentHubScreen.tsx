import { Button, MenuGroup, MenuRow } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountHubRow } from "@/account/AccountHubRow";
import { EventsHubRow } from "@/events/EventsHubRow";
import { HolidaysHubRow } from "@/holidays/HolidaysHubRow";
import { ParentScreen } from "@/navigation/ParentScreen";
import { useGoBack } from "@/navigation/useGoBack";
import { OverridesHubRow } from "@/overrides/OverridesHubRow";
import { PackingHubRow } from "@/packing/PackingHubRow";
import { PatternHubRow } from "@/patterns/PatternHubRow";
import { PrintHubRow } from "@/printing/PrintHubRow";
import { NotificationsHubRow } from "@/reminders/NotificationsHubRow";
import { LockButton } from "./LockButton";
import { NextSwitchCard } from "./NextSwitchCard";

export function ParentHubScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack("/");

  return (
    <ParentScreen title={t("parentHub.title")} onBack={goBack} headerAction={<LockButton />}>
      <NextSwitchCard />
      <MenuGroup title={t("parentHub.calendarGroup")}>
        <PatternHubRow />
        <OverridesHubRow />
        <HolidaysHubRow />
        <EventsHubRow />
        <PackingHubRow />
        <PrintHubRow />
      </MenuGroup>
      <MenuGroup title={t("parentHub.deviceGroup")}>
        <NotificationsHubRow />
        <AccountHubRow />
        <MenuRow
          icon="settings"
          title={t("settings.title")}
          detail={t("settings.hubDetail")}
          onPress={() => router.navigate("/parent/settings")}
        />
      </MenuGroup>
      <Button
        label={t("settings.reset.title")}
        variant="dangerSecondary"
        icon="trash"
        onPress={() => router.navigate("/parent/reset")}
      />
    </ParentScreen>
  );
}
