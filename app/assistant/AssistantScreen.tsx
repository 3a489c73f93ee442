import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Sparkles from "lucide-react-native/icons/sparkles";

import { NoteList } from "@/components/assistant/NoteList";
import { RecordRequest } from "@/components/assistant/RecordRequest";
import { ToolRequest } from "@/components/assistant/ToolRequest";
import { useAssistantBlocker } from "@/components/assistant/useAssistantBlocker";
import { TabScreen } from "@/components/shell/TabScreen";
import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { isRootType, type RootType } from "@/config/tools";
import { useSite } from "@/hooks/useSite";
import type { TabParamList } from "@/types/navigation";

const DEFAULT_TOOL: RootType = "shift_log";

const MODES = [
  { value: "record", label: "One record" },
  { value: "tool", label: "Tool and period" },
];

type AssistantScreenProps = BottomTabScreenProps<TabParamList, "Assistant">;

function EditorContent({
  route: { params = {} },
  navigation,
}: AssistantScreenProps) {
  const blocker = useAssistantBlocker();
  // A link can hold any text, so an unknown tool falls back to picking a record.
  const tool = params.tool && isRootType(params.tool) ? params.tool : null;
  return (
    <>
      {blocker && <Banner tone="warning" icon={CloudOff} {...blocker} />}
      <SegmentedControl
        options={MODES}
        value={tool ? "tool" : "record"}
        onChange={(mode) =>
          navigation.setParams({
            tool: mode === "tool" ? (tool ?? DEFAULT_TOOL) : undefined,
          })
        }
      />
      {tool ? (
        <ToolRequest
          tool={tool}
          isBlocked={blocker !== null}
          onChangeTool={(nextTool) => navigation.setParams({ tool: nextTool })}
        />
      ) : (
        <RecordRequest
          recordId={params.recordId}
          isBlocked={blocker !== null}
          onChangeRecord={(recordId) => navigation.setParams({ recordId })}
        />
      )}
      <Text variant="caption" className="px-4 text-center">
        The assistant only suggests. It never approves anything or writes
        lockout steps.
      </Text>
      <NoteList title="Saved notes" />
    </>
  );
}

function ViewerContent() {
  return (
    <>
      <Text variant="caption">
        As a viewer, you can read the replies that editors have saved.
      </Text>
      <NoteList
        title="Saved notes"
        emptyState={
          <EmptyState
            icon={Sparkles}
            tone="violet"
            title="No saved notes yet"
            message="Ask an editor to put a question to the assistant and save its reply."
          />
        }
      />
    </>
  );
}

export function AssistantScreen(props: AssistantScreenProps) {
  const { canEdit } = useSite();
  return (
    <TabScreen title="Assistant">
      <ScrollContent>
        {canEdit ? <EditorContent {...props} /> : <ViewerContent />}
      </ScrollContent>
    </TabScreen>
  );
}
