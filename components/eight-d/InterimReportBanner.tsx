import { INTERIM_STEP_KEYS, isJsonEqual } from "@taktwell/domain";
import FileCheck from "lucide-react-native/icons/file-check";
import Share from "lucide-react-native/icons/share";
import Signature from "lucide-react-native/icons/signature";
import { useState } from "react";

import { ExportSheet } from "@/components/records/ExportSheet";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { createInterimExport } from "@/services/export/eight-d/createInterimExport";
import type { EightDDetail } from "@/services/tools/eight-d/eightDDefinition";
import type { RecordTree } from "@/types/records";

interface InterimReportBannerProps {
  tree: RecordTree<"report_8d">;
  detail: EightDDetail;
}

/** Offers to sign D0 to D3 once they are done, and then to export them. */
export function InterimReportBanner({
  tree,
  detail,
}: InterimReportBannerProps) {
  const navigation = useAppNavigation();
  const { signatureStatus, isEditable } = useRecordAccess(tree);
  const [isExporting, setIsExporting] = useState(false);
  const hasInterimSignature = signatureStatus.validSignatures.some(({ data }) =>
    isJsonEqual(data.signedSections, INTERIM_STEP_KEYS),
  );

  if (hasInterimSignature) {
    return (
      <>
        <Button
          label="Export interim report"
          icon={Share}
          variant="secondary"
          onPress={() => setIsExporting(true)}
        />
        {isExporting && (
          <ExportSheet
            exportable={createInterimExport(tree)}
            onClose={() => setIsExporting(false)}
          />
        )}
      </>
    );
  }
  if (!isEditable || !detail.areInterimStepsDone) return null;
  return (
    <Banner
      tone="info"
      icon={FileCheck}
      title="D0 to D3 are done"
      message="Sign them now and send the interim report. D4 to D8 stay open for work."
    >
      <Button
        label="Sign interim report"
        icon={Signature}
        size="compact"
        onPress={() =>
          navigation.navigate("Sign", {
            id: tree.root.id,
            sections: INTERIM_STEP_KEYS,
          })
        }
      />
    </Banner>
  );
}
