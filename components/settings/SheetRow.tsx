import { type ComponentProps, type ReactNode, useState } from "react";

import { ListRow } from "@/components/ui/ListRow";

interface SheetRowProps extends Omit<
  ComponentProps<typeof ListRow>,
  "onPress"
> {
  /** False shows the row as plain text. */
  isEditable?: boolean;
  renderSheet(onClose: () => void): ReactNode;
}

/** A row that opens a sheet. */
export function SheetRow({
  isEditable = true,
  renderSheet,
  ...rowProps
}: SheetRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        onPress={isEditable ? () => setIsOpen(true) : undefined}
      />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
