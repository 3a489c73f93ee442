import { KAIZEN_STATUSES, MAX_NAME_LENGTH } from "@taktwell/domain";

import { Card } from "@/components/ui/Card";
import { AutosaveTextField } from "@/components/ui/fields/AutosaveTextField";
import { MemberField } from "@/components/ui/fields/MemberField";
import { SelectField } from "@/components/ui/fields/SelectField";
import { KAIZEN_STATUS_CONFIGS } from "@/config/tools/kaizen";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import type { SiteRecord } from "@/types/records";

const STATUS_OPTIONS = KAIZEN_STATUSES.map((value) => ({
  value,
  label: KAIZEN_STATUS_CONFIGS[value].label,
}));

interface ProjectCardProps {
  kaizen: SiteRecord<"kaizen">;
  isEditable: boolean;
}

export function ProjectCard({ kaizen, isEditable }: ProjectCardProps) {
  const { updateRecord } = useRecordWriter();
  const { data } = kaizen;
  return (
    <Card title="Project">
      <AutosaveTextField
        label="Title"
        value={data.title}
        maxLength={MAX_NAME_LENGTH}
        isEditable={isEditable}
        onSave={(title) => updateRecord(kaizen, { title })}
      />
      <AutosaveTextField
        label="Problem"
        multiline
        value={data.problem}
        isEditable={isEditable}
        onSave={(problem) => updateRecord(kaizen, { problem })}
      />
      <MemberField
        label="Owner"
        value={data.ownerId ?? kaizen.createdBy}
        isEditable={isEditable}
        onChange={(ownerId) => updateRecord(kaizen, { ownerId })}
      />
      <SelectField
        label="Status"
        options={STATUS_OPTIONS}
        value={data.status}
        isEditable={isEditable}
        onChange={(status) => updateRecord(kaizen, { status })}
      />
    </Card>
  );
}
