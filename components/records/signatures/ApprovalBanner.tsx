import Hourglass from "lucide-react-native/icons/hourglass";
import Signature from "lucide-react-native/icons/signature";
import Undo from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import type { SiteRecord } from "@/types/records";
import { formatSections } from "@/utils/formatSections";
import { joinDetails } from "@/utils/text";

import { SendBackSheet } from "./SendBackSheet";

interface ApprovalBannerProps {
  rootId: string;
  /** Pending or sent back. */
  approval: SiteRecord<"approval">;
}

function DecisionButtons({ rootId, approval }: ApprovalBannerProps) {
  const navigation = useAppNavigation();
  const [isSendingBack, setIsSendingBack] = useState(false);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Send back"
        variant="secondary"
        size="compact"
        onPress={() => setIsSendingBack(true)}
        className="grow"
      />
      <Button
        label="Approve and sign"
        size="compact"
        onPress={() =>
          navigation.navigate("Sign", { id: rootId, approvalId: approval.id })
        }
        className="grow"
      />
      {isSendingBack && (
        <SendBackSheet
          approval={approval}
          onClose={() => setIsSendingBack(false)}
        />
      )}
    </View>
  );
}

export function ApprovalBanner({ rootId, approval }: ApprovalBannerProps) {
  const { site, canEdit, getMemberName } = useSite();
  const { deleteRecord } = useRecordWriter();
  const { approverId, status, message, reason, signedSections } = approval.data;
  const approverName = getMemberName(approverId);
  const requestText = joinDetails(formatSections(signedSections), message);

  if (status === "pending" && approverId === site.memberId && canEdit) {
    return (
      <Banner
        tone="info"
        icon={Signature}
        title={`${getMemberName(approval.createdBy)} asks for your approval`}
        message={requestText}
      >
        <DecisionButtons rootId={rootId} approval={approval} />
      </Banner>
    );
  }

  const canRemove =
    canEdit && (approval.createdBy === site.memberId || site.role === "owner");
  const renderRemoveButton = (label: string, toastMessage: string) =>
    canRemove && (
      <Button
        label={label}
        variant="secondary"
        size="compact"
        onPress={() => deleteRecord(approval.id, toastMessage)}
      />
    );
  return status === "pending" ? (
    <Banner
      tone="warning"
      icon={Hourglass}
      title={`Waiting for ${approverName} to approve`}
      message={requestText}
    >
      {renderRemoveButton("Withdraw request", "Request withdrawn")}
    </Banner>
  ) : (
    <Banner
      tone="danger"
      icon={Undo}
      title={`Sent back by ${approverName}`}
      message={reason}
    >
      {renderRemoveButton("Close request", "Request closed")}
    </Banner>
  );
}
