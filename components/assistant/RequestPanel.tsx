import {
  ASSISTANT_KINDS,
  type AssistantKind,
  DomainError,
} from "@taktwell/domain";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { RowGroup } from "@/components/ui/RowGroup";
import { useSite } from "@/hooks/useSite";
import { useAppDispatch } from "@/hooks/useStore";
import { askAssistant } from "@/store/assistantThunks";
import type { AssistantNote, AssistantTarget } from "@/types/assistant";

import { KindRow } from "./KindRow";
import { ReplyCard } from "./ReplyCard";

const HINTS_BY_CODE: Record<string, string> = {
  rate_limited: "You have asked a lot in a short time. Wait 15 minutes.",
  limit_exceeded:
    "There is too much data. Choose a shorter period or one record.",
  unsynced_edits: "Your latest edits have not reached the server yet.",
  not_found: "The server does not have this record.",
};

type RequestState =
  | { status: "idle" }
  | { status: "loading"; kind: AssistantKind }
  | { status: "answered"; note: AssistantNote }
  | { status: "failed"; hint?: string };

interface RequestPanelProps {
  /** Null until one is picked. Give the panel a `key` that changes with it. */
  target: AssistantTarget | null;
  isBlocked: boolean;
}

export function RequestPanel({ target, isBlocked }: RequestPanelProps) {
  const dispatch = useAppDispatch();
  const { site } = useSite();
  const [state, setState] = useState<RequestState>({ status: "idle" });

  async function requestReply(kind: AssistantKind) {
    if (!target) return;
    setState({ status: "loading", kind });
    try {
      const note = await dispatch(
        askAssistant({ ...target, kind, siteId: site.id }),
      );
      setState({ status: "answered", note });
    } catch (error) {
      const isExpected = error instanceof DomainError;
      if (!isExpected) console.error("askAssistant failed", error);
      setState({
        status: "failed",
        hint: isExpected ? HINTS_BY_CODE[error.code] : undefined,
      });
    }
  }

  return (
    <>
      <RowGroup>
        {ASSISTANT_KINDS.map((kind) => (
          <KindRow
            key={kind}
            kind={kind}
            isDisabled={isBlocked || !target || state.status === "loading"}
            isLoading={state.status === "loading" && state.kind === kind}
            onPress={() => void requestReply(kind)}
          />
        ))}
      </RowGroup>
      {state.status === "failed" && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title="Assistant unavailable, try again"
          message={state.hint}
        />
      )}
      {state.status === "answered" && (
        <ReplyCard note={state.note} recordId={target?.recordId} />
      )}
    </>
  );
}
