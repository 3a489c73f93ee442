import { canManageSite } from "@taktwell/domain";
import FileText from "lucide-react-native/icons/file-text";
import ImageIcon from "lucide-react-native/icons/image";
import Trash2 from "lucide-react-native/icons/trash-2";

import { AttachmentImage } from "@/components/records/attachments/AttachmentImage";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { RowGroup } from "@/components/ui/RowGroup";
import { useAttachmentCapture } from "@/hooks/useAttachmentCapture";
import { useRecords } from "@/hooks/useRecords";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import {
  REPORT_LOGO_FIELD_KEY,
  REPORT_LOGO_QUERY,
} from "@/services/export/buildReportContext";
import { saveSiteSettings } from "@/store/siteThunks";

import { ChoiceRow } from "./ChoiceRow";
import { SheetRow } from "./SheetRow";

const PAPER_OPTIONS = [
  { value: "a4", label: "A4", description: "210 × 297 mm" },
  { value: "letter", label: "Letter", description: "8.5 × 11 in" },
] as const;

function LogoRow({ isEditable }: { isEditable: boolean }) {
  const { pickPhotos } = useAttachmentCapture();
  const { writeEdits, deleteRecord } = useRecordWriter();
  const logos = useRecords(REPORT_LOGO_QUERY);
  const logo = logos?.[0];

  async function replaceLogo() {
    const result = await pickPhotos({
      parentId: null,
      fieldKey: REPORT_LOGO_FIELD_KEY,
    });
    if (result.status !== "added") return;
    const replacedIds = [
      ...(logos ?? []).map(({ id }) => id),
      ...result.ids.slice(1),
    ];
    await writeEdits(replacedIds.map((id) => ({ kind: "delete", id })));
  }

  return (
    <SheetRow
      title="Logo"
      subtitle={logo ? "Printed on every report" : "None yet"}
      icon={ImageIcon}
      tone="success"
      isEditable={isEditable}
      trailing={
        logo && (
          <AttachmentImage
            attachment={logo}
            contentFit="contain"
            accessibilityLabel="Current logo"
            className="h-10 w-16 rounded-lg border border-border bg-paper"
          />
        )
      }
      renderSheet={(onClose) => (
        <MenuSheet
          title="Report logo"
          onClose={onClose}
          items={[
            {
              label: "Choose a picture",
              icon: ImageIcon,
              onPress: () => void replaceLogo(),
            },
            logo !== undefined && {
              label: "Remove logo",
              icon: Trash2,
              isDestructive: true,
              onPress: () => void deleteRecord(logo.id, "Logo removed"),
            },
          ]}
        />
      )}
    />
  );
}

export function ReportSettings() {
  const { site } = useSite();
  const isEditable = canManageSite(site.role);
  return (
    <RowGroup>
      <LogoRow isEditable={isEditable} />
      <ChoiceRow
        title="Paper size"
        icon={FileText}
        tone="success"
        isEditable={isEditable}
        options={PAPER_OPTIONS}
        value={site.paperSize}
        saveValue={(paperSize) => saveSiteSettings(site, { paperSize })}
      />
    </RowGroup>
  );
}
