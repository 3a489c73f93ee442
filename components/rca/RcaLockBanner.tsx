import Lock from "lucide-react-native/icons/lock";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { getRecordNumber } from "@/config/tools";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useSite } from "@/hooks/useSite";
import { buildVoidEdit } from "@/services/signatures/buildVoidEdit";
import type { RcaUsage } from "@/services/tools/rca/listRcaUsages";

/** Says which signed reports lock the analysis, and offers to void their signatures. */
export function RcaLockBanner({ signedUsages }: { signedUsages: RcaUsage[] }) {
  const { canEdit } = useSite();
  const { hashing } = useServices();
  const { writeEdits } = useRecordWriter();
  const requestConfirmation = useConfirmation();
  const signatures = signedUsages.flatMap((usage) => usage.signatures);
  const reportNumbers = signedUsages
    .map(({ tree }) => getRecordNumber(tree.root))
    .join(" and ");

  async function unlockAnalysis() {
    const names = [...new Set(signatures.map(({ data }) => data.name))].join(
      " and ",
    );
    const isConfirmed = await requestConfirmation({
      title: "Edit a signed analysis?",
      message: `This voids the ${signatures.length > 1 ? "signatures" : "signature"} of ${names} on ${reportNumbers}. The signed revision stays viewable.`,
      confirmLabel: "Void and edit",
      isDestructive: true,
    });
    if (isConfirmed)
      await writeEdits(
        signatures.map((signature) =>
          buildVoidEdit(signature, hashing.createUuid()),
        ),
      );
  }

  return (
    <Banner
      tone="success"
      icon={Lock}
      title={`Signed as part of ${reportNumbers}`}
    >
      {canEdit && (
        <Button
          label="Edit"
          variant="secondary"
          size="compact"
          onPress={unlockAnalysis}
        />
      )}
    </Banner>
  );
}
