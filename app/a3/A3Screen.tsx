import { A3_SECTION_KEYS, A3_STATUSES } from "@taktwell/domain";
import Eye from "lucide-react-native/icons/eye";
import Pencil from "lucide-react-native/icons/pencil";
import { useMemo, useState } from "react";

import { A3SectionCard } from "@/components/a3/A3SectionCard";
import { A3TitleSheet } from "@/components/a3/A3TitleSheet";
import { RcaLink } from "@/components/rca/RcaLink";
import { ActionList } from "@/components/records/actions/ActionList";
import { RecordLoader } from "@/components/records/RecordLoader";
import { RecordNotices } from "@/components/records/RecordNotices";
import { RecordScreen } from "@/components/records/RecordScreen";
import { RecordSections } from "@/components/records/RecordSections";
import { Button } from "@/components/ui/Button";
import { FieldRow } from "@/components/ui/fields/FieldRow";
import { MemberField } from "@/components/ui/fields/MemberField";
import { SelectField } from "@/components/ui/fields/SelectField";
import { Footer } from "@/components/ui/Footer";
import { ScrollSection } from "@/components/ui/ScrollContent";
import { getRecordNumber, getStatusConfig } from "@/config/tools";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import { findOverflowingSections } from "@/services/export/a3/findOverflowingSections";
import { getPartKey } from "@/services/tools/getPartKey";
import type { ScreenProps } from "@/types/navigation";
import type { RecordTree, SiteRecord } from "@/types/records";
import { joinDetails } from "@/utils/text";

const STATUS_OPTIONS = A3_STATUSES.map((value) => ({
  value,
  label: getStatusConfig("report_a3", value).label,
}));

/** Neither field is signed content, so both stay editable on a signed report. */
function StatusAndOwner({ report }: { report: SiteRecord<"report_a3"> }) {
  const { canEdit } = useSite();
  const { updateRecord } = useRecordWriter();
  return (
    <FieldRow minWidths={[128, 160]}>
      <SelectField
        label="Status"
        options={STATUS_OPTIONS}
        value={report.data.status}
        isEditable={canEdit}
        onChange={(status) => updateRecord(report, { status })}
      />
      <MemberField
        label="Owner"
        value={report.data.ownerId}
        isEditable={canEdit}
        onChange={(ownerId) => updateRecord(report, { ownerId })}
      />
    </FieldRow>
  );
}

interface A3EditorProps {
  tree: RecordTree<"report_a3">;
  partId?: string;
}

function A3Editor({ tree, partId }: A3EditorProps) {
  const navigation = useAppNavigation();
  const { site } = useSite();
  const { isEditable, isLocked } = useRecordAccess(tree);
  const [renamedReport, setRenamedReport] =
    useState<SiteRecord<"report_a3"> | null>(null);
  const overflowingKeys = useMemo(
    () => findOverflowingSections(tree, site),
    [tree, site],
  );
  const { root } = tree;
  const partKey = getPartKey(tree, partId);

  return (
    <RecordScreen
      tree={tree}
      subtitle={joinDetails(
        getRecordNumber(root),
        overflowingKeys.length > 0 ? "Over one page" : "Fits one page",
      )}
      menuItems={[
        isEditable && {
          label: "Rename",
          icon: Pencil,
          onPress: () => setRenamedReport(root),
        },
      ]}
      footer={
        <Footer>
          <Button
            label="Preview page"
            icon={Eye}
            onPress={() => navigation.navigate("A3Preview", { id: root.id })}
            className="flex-1"
          />
        </Footer>
      }
    >
      <RecordNotices tree={tree} />
      <StatusAndOwner report={root} />
      {A3_SECTION_KEYS.map((sectionKey) => (
        <ScrollSection key={sectionKey} isTarget={sectionKey === partKey}>
          <A3SectionCard
            report={root}
            sectionKey={sectionKey}
            isEditable={isEditable}
            isOverflowing={overflowingKeys.includes(sectionKey)}
          >
            {sectionKey === "rootCause" && (
              <RcaLink
                tree={tree}
                field="linkedRcaId"
                rcaId={root.data.linkedRcaId}
                label="Root cause"
                initialProblem={root.data.title}
                isEditable={isEditable}
              />
            )}
          </A3SectionCard>
          {sectionKey === "plan" && (
            <ActionList tree={tree} fieldKey={sectionKey} isLocked={isLocked} />
          )}
        </ScrollSection>
      ))}
      <RecordSections tree={tree} />
      {renamedReport && (
        <A3TitleSheet
          report={renamedReport}
          onClose={() => setRenamedReport(null)}
        />
      )}
    </RecordScreen>
  );
}

export function A3Screen({ route }: ScreenProps<"A3">) {
  return (
    <RecordLoader type="report_a3" id={route.params.id}>
      {(tree) => <A3Editor tree={tree} partId={route.params.partId} />}
    </RecordLoader>
  );
}
