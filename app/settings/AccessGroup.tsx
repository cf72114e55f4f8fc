import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { LinkRow, Row, RowGroup } from "@/components/Rows";
import { useAwaitingApproval } from "@/lib/hooks/useAccess";
import { useStore, useValue } from "@/lib/hooks/useStore";
import { useStoreRequest, WAITING_FOR_APPROVAL } from "@/lib/hooks/useStoreRequest";
import { dateText } from "@/lib/rules/dates";

import { useLocks } from "../paywall/useLocks";

function useStatus(locked: boolean): { label: string; value: string } {
  const entitlement = useValue(useStore().entitlement$);
  const awaiting = useAwaitingApproval();
  if (locked && awaiting)
    return { label: WAITING_FOR_APPROVAL, value: "Everything opens once it is approved" };
  if (!entitlement) return { label: "Free version", value: "Timing your surges is always free" };
  const date = dateText(entitlement.expiresAt);
  return locked
    ? { label: "Free version", value: `Full access ended on ${date}` }
    : { label: "Full access", value: `Until ${date}` };
}

export function AccessGroup(): ReactElement {
  const { locked, showPaywall } = useLocks();
  const { busy, message, send } = useStoreRequest();
  return (
    <>
      <RowGroup>
        <Row icon="key-outline" accent="honey" {...useStatus(locked)} />
        {locked && (
          <LinkRow
            icon="sparkles-outline"
            accent="terracotta"
            label="Unlock everything"
            onPress={showPaywall}
          />
        )}
        <LinkRow
          icon="refresh"
          accent="sage"
          label="Restore purchase"
          value={busy && "Asking the store…"}
          onPress={() => send("restore")}
        />
      </RowGroup>
      {message && <Notice text={message} />}
    </>
  );
}
