import { EIGHT_D_TEAM_ROLES } from "@taktwell/domain";
import User from "lucide-react-native/icons/user";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useState } from "react";

import { AddRow } from "@/components/ui/AddRow";
import { Avatar } from "@/components/ui/Avatar";
import { ListRow } from "@/components/ui/ListRow";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { Pill } from "@/components/ui/Pill";
import { RowGroup } from "@/components/ui/RowGroup";
import { toMemberOption } from "@/components/ui/toMemberOption";
import { TEAM_ROLE_LABELS } from "@/config/tools/eightDLabels";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import { useUndoableUpdate } from "@/hooks/useUndoableUpdate";
import type { SiteRecord } from "@/types/records";
import { upsertItem } from "@/utils/upsertItem";

interface TeamListProps {
  report: SiteRecord<"report_8d">;
  isEditable: boolean;
}

export function TeamList({ report, isEditable }: TeamListProps) {
  const { members, getMemberName } = useSite();
  const { updateRecord } = useRecordWriter();
  const updateWithUndo = useUndoableUpdate();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { team = [] } = report.data;
  const selectedEntry = team.find(({ id }) => id === selectedId);
  const candidates = members.filter(
    ({ id, removedAt }) =>
      removedAt === null && !team.some((entry) => entry.id === id),
  );

  const addMember = (id: string) =>
    updateRecord(report, {
      team: [...team, { id, role: team.length === 0 ? "leader" : "member" }],
    });

  return (
    <>
      <RowGroup>
        {team.map(({ id, role }) => (
          <ListRow
            key={id}
            title={getMemberName(id)}
            leading={<Avatar name={getMemberName(id)} />}
            trailing={
              <Pill
                label={TEAM_ROLE_LABELS[role]}
                tone={role === "member" ? "neutral" : "info"}
              />
            }
            onPress={isEditable ? () => setSelectedId(id) : undefined}
          />
        ))}
        {isEditable && candidates.length > 0 && (
          <AddRow label="Add team member" onPress={() => setIsAdding(true)} />
        )}
        {!isEditable && team.length === 0 && (
          <ListRow title="No team members" />
        )}
      </RowGroup>
      {isAdding && (
        <OptionSheet
          title="Add team member"
          options={candidates.map(toMemberOption)}
          value={undefined}
          onSelect={addMember}
          onClose={() => setIsAdding(false)}
        />
      )}
      {selectedEntry && (
        <MenuSheet
          title={getMemberName(selectedEntry.id)}
          onClose={() => setSelectedId(null)}
          items={[
            ...EIGHT_D_TEAM_ROLES.filter(
              (role) => role !== selectedEntry.role,
            ).map((role) => ({
              label: `Make ${TEAM_ROLE_LABELS[role].toLowerCase()}`,
              icon: User,
              onPress: () =>
                updateRecord(report, {
                  team: upsertItem(team, { ...selectedEntry, role }),
                }),
            })),
            {
              label: "Remove from team",
              icon: UserMinus,
              isDestructive: true,
              onPress: () =>
                updateWithUndo(
                  report,
                  { team: team.filter((entry) => entry !== selectedEntry) },
                  "Removed from the team",
                ),
            },
          ]}
        />
      )}
    </>
  );
}
