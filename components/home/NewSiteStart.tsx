import Eye from "lucide-react-native/icons/eye";
import { useState } from "react";
import { View } from "react-native";

import { MachineSheet } from "@/components/machines/MachineSheet";
import { Banner } from "@/components/ui/Banner";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { TOOL_ICONS } from "@/config/toolIcons";
import { TOOLS } from "@/config/tools";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSite } from "@/hooks/useSite";

const STARTING_TOOLS = [
  {
    type: "report_8d",
    title: "Answer a complaint",
    subtitle: "From containment to a signed report",
  },
  {
    type: "audit_5s",
    title: "Walk an area",
    subtitle: "The 5S checklist is ready to use",
  },
] as const;

/** Replaces Home's figures while the site has no records. */
export function NewSiteStart() {
  const navigation = useAppNavigation();
  const { canEdit } = useSite();
  const [isAddingMachine, setIsAddingMachine] = useState(false);

  if (!canEdit) {
    return (
      <Banner
        tone="info"
        icon={Eye}
        title="Nothing to show yet"
        message="Today's OEE, alerts and reports appear here as your team adds them."
      />
    );
  }
  return (
    <>
      <RowGroup>
        <View className="gap-0.5 px-4 py-3">
          <Text role="heading" variant="title">
            First steps
          </Text>
          <Text variant="caption">
            Start anywhere. The tools work without a connection.
          </Text>
        </View>
        <ListRow
          icon={TOOL_ICONS.machine}
          tone="violet"
          title="Add a machine"
          subtitle="Record its shifts and see today's OEE"
          onPress={() => setIsAddingMachine(true)}
        />
        {STARTING_TOOLS.map(({ type, title, subtitle }) => (
          <ListRow
            key={type}
            icon={TOOL_ICONS[type]}
            tone={TOOLS[type].tone}
            title={title}
            subtitle={subtitle}
            onPress={() => navigation.navigate(TOOLS[type].listRoute)}
          />
        ))}
      </RowGroup>
      {isAddingMachine && (
        <MachineSheet onClose={() => setIsAddingMachine(false)} />
      )}
    </>
  );
}
