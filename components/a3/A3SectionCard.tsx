import { A3_SECTION_KEYS, type A3SectionKey } from "@taktwell/domain";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { AttachmentStrip } from "@/components/records/attachments/AttachmentStrip";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { AutosaveTextField } from "@/components/ui/fields/AutosaveTextField";
import { A3_SECTIONS } from "@/config/tools/a3Labels";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import type { SiteRecord } from "@/types/records";

interface A3SectionCardProps {
  report: SiteRecord<"report_a3">;
  sectionKey: A3SectionKey;
  isEditable: boolean;
  isOverflowing: boolean;
  /** Between the text and the photos. */
  children?: ReactNode;
}

export function A3SectionCard({
  report,
  sectionKey,
  isEditable,
  isOverflowing,
  children,
}: A3SectionCardProps) {
  const { updateRecord } = useRecordWriter();
  const { label, guidance } = A3_SECTIONS[sectionKey];
  const saveText = (text: string) =>
    updateRecord(report, (draft) => {
      draft.sections[sectionKey] = text;
    });
  return (
    <Card title={`${A3_SECTION_KEYS.indexOf(sectionKey) + 1}. ${label}`}>
      <AutosaveTextField
        label={label}
        isLabelHidden
        placeholder={guidance}
        multiline
        value={report.data.sections[sectionKey]}
        isEditable={isEditable}
        onSave={saveText}
      />
      {isOverflowing && isEditable && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={`${label} is too long for one page`}
          message="Shorten it, or the PDF continues on page 2. Nothing is cut."
        />
      )}
      {children}
      <AttachmentStrip
        parentId={report.id}
        fieldKey={sectionKey}
        isEditable={isEditable}
      />
    </Card>
  );
}
