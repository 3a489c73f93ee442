import OctagonAlert from "lucide-react-native/icons/octagon-alert";
import { useState } from "react";

import { SignatureForm } from "@/components/records/signatures/SignatureForm";
import { useSignerRole } from "@/components/records/signatures/useSignerRole";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { TextField } from "@/components/ui/fields/TextField";
import { Footer } from "@/components/ui/Footer";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useSite } from "@/hooks/useSite";
import type { EventFields } from "@/services/tools/loto/buildLotoRecords";
import type { RunTree } from "@/services/tools/loto/getLockoutState";
import { lotoRunDefinition } from "@/services/tools/loto/lotoRunDefinition";
import type { SignatureInput, SignatureType } from "@/types/signatures";

import { Checklist, type ChecklistItem, useChecklist } from "./Checklist";
import { useEventWriter } from "./useEventWriter";

interface SignedEventFlowProps {
  tree: RunTree;
  title: string;
  instruction: string;
  items: ChecklistItem[];
  needsReason?: boolean;
  /** What the signer declares. */
  statement: string;
  fields: Pick<EventFields, "kind" | "lockId">;
  signatureType: SignatureType;
  /** Why the event cannot be recorded. A sync can set it while the flow is open. */
  blocker: string | null;
}

interface SigningStepsProps extends SignedEventFlowProps {
  onSubmittedChange(isSubmitted: boolean): void;
}

function SigningSteps(props: SigningStepsProps) {
  const { tree, title, items, needsReason, fields, signatureType } = props;
  const navigation = useAppNavigation();
  const { addSignedEvent } = useEventWriter(tree);
  const { lastRole, saveRole } = useSignerRole();
  const checklist = useChecklist(items);
  const [reason, setReason] = useState("");
  const [isSigning, setIsSigning] = useState(false);
  const subtitle = lotoRunDefinition.getTitle(tree);
  const isReasonMissing = needsReason && reason.trim() === "";
  const hint = checklist.blocker ?? (isReasonMissing ? "Give a reason" : null);

  const markSaved = useDiscardGuard(reason !== "");

  async function signEvent(input: SignatureInput) {
    const eventFields = {
      ...fields,
      checks: items.map(({ id }) => id),
      ...(needsReason && { reason: reason.trim() }),
    };
    let isSaved = false;
    props.onSubmittedChange(true);
    try {
      isSaved = await addSignedEvent(eventFields, signatureType, input);
    } finally {
      props.onSubmittedChange(isSaved);
    }
    if (!isSaved) return false;
    void saveRole(input.role);
    markSaved();
    navigation.popTo("LotoRun", { id: tree.root.id });
    return true;
  }

  if (isSigning) {
    return (
      <Screen title={title} subtitle={subtitle} isScrollable={false}>
        <SignatureForm initialRole={lastRole} onSubmit={signEvent}>
          <Text variant="title">{props.statement}</Text>
        </SignatureForm>
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <Footer hint={hint}>
          <Button
            label="Continue to sign"
            isDisabled={hint !== null}
            onPress={() => setIsSigning(true)}
            className="!min-h-14 flex-1"
          />
        </Footer>
      }
    >
      <Banner tone="warning" icon={OctagonAlert} message={props.instruction} />
      <Checklist {...checklist} />
      {needsReason && (
        <TextField
          label="Reason"
          placeholder="Why it cannot wait, and how you tried to reach them"
          multiline
          value={reason}
          onChangeText={setReason}
        />
      )}
    </Screen>
  );
}

/** A checklist, then a signature. A blocker discards the checks, which no longer hold. */
export function SignedEventFlow(props: SignedEventFlowProps) {
  const navigation = useAppNavigation();
  const { canEdit } = useSite();
  // The saved event itself raises a blocker, which must not show while the screen closes.
  const [isSubmitted, setIsSubmitted] = useState(false);
  const blocker = canEdit ? props.blocker : "Your role is view only";
  if (blocker === null || isSubmitted) {
    return <SigningSteps {...props} onSubmittedChange={setIsSubmitted} />;
  }
  return (
    <Screen
      title={props.title}
      subtitle={lotoRunDefinition.getTitle(props.tree)}
    >
      <EmptyState
        icon={OctagonAlert}
        tone="danger"
        title="This cannot be signed now"
        message={`${blocker}.`}
      >
        <Button
          label="Back to the lockout"
          onPress={() =>
            navigation.popTo("LotoRun", { id: props.tree.root.id })
          }
        />
      </EmptyState>
    </Screen>
  );
}
