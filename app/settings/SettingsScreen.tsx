import { type ReactElement, useState } from "react";

import { Header, SectionHeading } from "@/components/Header";
import { LinkRow, RowGroup } from "@/components/Rows";
import { Screen } from "@/components/Screen";
import { Scroll } from "@/components/Scroll";
import { usePref } from "@/lib/hooks/useStore";

import { AccessGroup } from "./AccessGroup";
import { ComfortGroup } from "./ComfortGroup";
import { DeleteEverything } from "./DeleteEverything";
import { DetailRow } from "./DetailRow";
import { CareTeamNumberSheet, NAME_INPUT, NameSheet, NUMBER_INPUT } from "./DetailSheets";
import { DueDatePicker, DueDateRow } from "./DueDate";
import type { RouteProps } from "../navigation/routes";

export function SettingsScreen({ navigation }: RouteProps<"Settings">): ReactElement {
  const [open, setOpen] = useState<"name" | "dueDate" | "number" | "delete">();
  const close = (): void => setOpen(undefined);
  const covers = {
    name: <NameSheet onSaved={close} />,
    dueDate: <DueDatePicker />,
    number: <CareTeamNumberSheet onSaved={close} />,
    delete: <DeleteEverything />,
  };
  return (
    <Screen cover={open && covers[open]} onDismiss={close}>
      <Header title="Settings" />
      <Scroll>
        <SectionHeading>You</SectionHeading>
        <RowGroup>
          <DetailRow
            pref="name"
            icon="person-outline"
            accent="terracotta"
            label={NAME_INPUT.label}
            value={usePref("name")}
            onPress={() => setOpen("name")}
          />
          <DueDateRow onPress={() => setOpen("dueDate")} />
          <DetailRow
            pref="careTeamNumber"
            icon="call-outline"
            accent="sage"
            label={NUMBER_INPUT.label}
            value={usePref("careTeamNumber")}
            onPress={() => setOpen("number")}
          />
        </RowGroup>
        <SectionHeading>Comfort</SectionHeading>
        <ComfortGroup />
        <SectionHeading>Access</SectionHeading>
        <AccessGroup />
        <SectionHeading>Privacy</SectionHeading>
        <RowGroup>
          <LinkRow
            icon="shield-checkmark-outline"
            accent="sage"
            label="About Cradletide"
            onPress={() => navigation.navigate("About")}
          />
          <LinkRow
            icon="trash-outline"
            accent="terracotta"
            label="Delete all my data"
            onPress={() => setOpen("delete")}
          />
        </RowGroup>
      </Scroll>
    </Screen>
  );
}
