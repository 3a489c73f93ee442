import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useSite } from "@/hooks/useSite";
import type { ImportType } from "@/services/import/importKinds";
import { useListImportsQuery } from "@/store/importApi";
import type { SiteRecord } from "@/types/records";
import { formatDateTime } from "@/utils/dates";

interface EarlierImportsProps {
  type: ImportType;
  onUndo(importId: string): void;
}

export function EarlierImports({ type, onUndo }: EarlierImportsProps) {
  const { site } = useSite();
  const requestConfirmation = useConfirmation();
  const { data: batches = [] } = useListImportsQuery({ rootType: type });
  if (batches.length === 0) return null;

  async function confirmUndo({ id, data }: SiteRecord<"import_batch">) {
    const isConfirmed = await requestConfirmation({
      title: "Undo this import?",
      message: `Everything that came from ${data.fileName} moves to the trash, with any work done on it since.`,
      confirmLabel: "Undo import",
      isDestructive: true,
    });
    if (isConfirmed) onUndo(id);
  }

  return (
    <>
      <SectionLabel>Earlier imports</SectionLabel>
      <RowGroup>
        {batches.map((batch) => (
          <ListRow
            key={batch.id}
            title={batch.data.fileName}
            subtitle={`${batch.data.countText}\n${formatDateTime(batch.createdAt, site.timezone)}`}
            trailing={
              <Button
                label="Undo"
                accessibilityLabel={`Undo ${batch.data.fileName}`}
                variant="link"
                size="compact"
                onPress={() => confirmUndo(batch)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
