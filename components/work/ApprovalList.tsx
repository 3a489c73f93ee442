import { useIsFocused } from "@react-navigation/native";
import Signature from "lucide-react-native/icons/signature";
import { Fragment } from "react";
import { ScrollView } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { RowGroup } from "@/components/ui/RowGroup";
import { useContentStyle } from "@/components/ui/ScrollContent";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Skeleton } from "@/components/ui/Skeleton";
import { useSite } from "@/hooks/useSite";
import type { ApprovalEntry } from "@/services/signatures/listApprovalEntries";
import { useListApprovalEntriesQuery } from "@/store/workApi";

import { ApprovalRow } from "./ApprovalRow";

const GROUPS = [
  "Waiting for you",
  "Sent back",
  "Waiting for others",
  "Recently signed",
] as const;

function getApprovalGroup(
  { approval: { data } }: ApprovalEntry,
  memberId: string,
): (typeof GROUPS)[number] {
  if (data.status === "signed") return "Recently signed";
  if (data.status === "sent_back") return "Sent back";
  return data.approverId === memberId
    ? "Waiting for you"
    : "Waiting for others";
}

export function ApprovalList() {
  const { site } = useSite();
  const contentStyle = useContentStyle();
  const {
    data: entries,
    isError,
    refetch,
  } = useListApprovalEntriesQuery(undefined, {
    skip: !useIsFocused(),
  });
  if (isError) return <ErrorState onRetry={refetch} />;
  if (!entries) return <Skeleton />;

  const groups = GROUPS.map((title) => ({
    title,
    groupEntries: entries.filter(
      (entry) => getApprovalGroup(entry, site.memberId) === title,
    ),
  })).filter(({ groupEntries }) => groupEntries.length > 0);
  return (
    <ScrollView
      contentContainerStyle={[contentStyle, { gap: 8, paddingTop: 0 }]}
    >
      {groups.map(({ title, groupEntries }) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <RowGroup>
            {groupEntries.map((entry) => (
              <ApprovalRow key={entry.approval.id} {...entry} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {groups.length === 0 && (
        <EmptyState
          icon={Signature}
          title="Nothing to approve"
          message={
            site.isShared
              ? "Ask for approval under Signatures on any record. Requests and answers show here."
              : "Share this site with your team to ask a colleague for approval."
          }
        />
      )}
    </ScrollView>
  );
}
