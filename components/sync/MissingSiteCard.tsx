import { canManageSite } from "@taktwell/domain";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useSite } from "@/hooks/useSite";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import { useToast } from "@/hooks/useToast";
import { removeMissingSite, resendSite } from "@/store/missingSiteThunks";

/** The choices for a site that the server does not know. */
export function MissingSiteCard() {
  const { site } = useSite();
  const runThunk = useThunkRunner();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [isSending, setIsSending] = useState(false);
  const isOwner = canManageSite(site.role);

  async function sendSite() {
    setIsSending(true);
    const isAccepted = await runThunk(resendSite(site.id));
    setIsSending(false);
    if (isAccepted === null) return;
    showToast({
      message: isAccepted
        ? "The site is on its way back. Invite your team again."
        : "The server has this site. Ask another owner to invite you again.",
    });
  }

  async function removeSite() {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${site.name} from this phone?`,
      message: "This phone may hold the only copy. It cannot be brought back.",
      confirmLabel: "Remove for good",
      isDestructive: true,
    });
    if (isConfirmed) await runThunk(removeMissingSite(site.id));
  }

  return (
    <Card title="What you can do">
      <Text color="textLabel">
        {isOwner
          ? "Send the site back from this phone, then invite your team again."
          : "Ask an owner to invite you again. Your work is sent once you have joined."}
      </Text>
      {isOwner && (
        <Button
          label="Send the site back"
          isLoading={isSending}
          onPress={sendSite}
        />
      )}
      <Button
        label="Remove from this phone"
        variant="dangerLink"
        onPress={removeSite}
      />
    </Card>
  );
}
