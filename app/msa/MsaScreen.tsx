import {
  countGageReadings,
  evaluateGageStudy,
  listMissingGageCells,
} from "@taktwell/domain";
import Signature from "lucide-react-native/icons/signature";
import { useState } from "react";
import { View } from "react-native";

import { GuidedRound } from "@/components/msa/GuidedRound";
import { MissingReadings } from "@/components/msa/MissingReadings";
import { ReadingsGrid } from "@/components/msa/ReadingsGrid";
import { StudyResult } from "@/components/msa/StudyResult";
import { StudySetup } from "@/components/msa/StudySetup";
import { ActionList } from "@/components/records/actions/ActionList";
import { AttachmentStrip } from "@/components/records/attachments/AttachmentStrip";
import { RecordLoader } from "@/components/records/RecordLoader";
import { RecordNotices } from "@/components/records/RecordNotices";
import { RecordScreen } from "@/components/records/RecordScreen";
import { RecordSections } from "@/components/records/RecordSections";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Footer } from "@/components/ui/Footer";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { describeStudySize, type Study } from "@/services/tools/msa/studyText";
import type { ScreenProps } from "@/types/navigation";
import type { RecordTree } from "@/types/records";

const TABS = [
  { value: "setup", label: "Setup" },
  { value: "readings", label: "Readings" },
  { value: "result", label: "Result" },
] as const;
type Tab = (typeof TABS)[number]["value"];

function getInitialTab(study: Study): Tab {
  if (listMissingGageCells(study).length === 0) return "result";
  return countGageReadings(study.readings) === 0 ? "setup" : "readings";
}

/** Null once every reading exists, which shows the grid. */
function findUnfinishedRoundIndex(study: Study): number | null {
  const [cell] = listMissingGageCells(study);
  return cell ? cell.trialIndex * study.operators + cell.operatorIndex : null;
}

function StudyEditor({ tree }: { tree: RecordTree<"msa_study"> }) {
  const navigation = useAppNavigation();
  const { isEditable } = useRecordAccess(tree);
  const { isPressBlocked, blockPresses } = useDoubleTapGuard();
  const { root } = tree;
  const study = root.data;
  const [tab, setTab] = useState(getInitialTab(study));
  const [chosenRoundIndex, setRoundIndex] = useState(
    findUnfinishedRoundIndex(study),
  );
  const roundIndex = isEditable ? chosenRoundIndex : null;
  const state = evaluateGageStudy(study);

  function openTab(nextTab: Tab) {
    blockPresses();
    setRoundIndex(findUnfinishedRoundIndex(study));
    setTab(nextTab);
  }

  function finishRound(index: number) {
    blockPresses();
    if (index + 1 < study.operators * study.trials) setRoundIndex(index + 1);
    else setTab("result");
  }

  function renderFooterButtons() {
    if (tab === "readings") {
      if (roundIndex === null)
        return (
          <Button
            label="See result"
            onPress={() => openTab("result")}
            className="flex-1"
          />
        );
      return (
        <>
          {roundIndex > 0 && (
            <Button
              label="Back"
              variant="secondary"
              onPress={() => setRoundIndex(roundIndex - 1)}
            />
          )}
          <Button
            label="Next"
            isPressBlocked={isPressBlocked}
            onPress={() => finishRound(roundIndex)}
            className="flex-1"
          />
        </>
      );
    }
    if (tab === "setup" || state.status === "incomplete") {
      return (
        <Button
          label="Enter readings"
          isPressBlocked={isPressBlocked}
          onPress={() => openTab("readings")}
          className="flex-1"
        />
      );
    }
    return (
      <Button
        label="Sign study"
        icon={Signature}
        isPressBlocked={isPressBlocked}
        onPress={() => navigation.navigate("Sign", { id: root.id })}
        className="flex-1"
      />
    );
  }

  return (
    <RecordScreen
      tree={tree}
      subtitle={describeStudySize(study)}
      isScrollable={false}
      footer={isEditable && <Footer>{renderFooterButtons()}</Footer>}
    >
      {/* The key returns the scroll position to the top. */}
      <ScrollContent key={`${tab}-${roundIndex}`}>
        <RecordNotices tree={tree} />
        <SegmentedControl options={TABS} value={tab} onChange={openTab} />
        {tab === "setup" && (
          <>
            <StudySetup record={root} isEditable={isEditable} />
            <AttachmentStrip parentId={root.id} isEditable={isEditable} />
          </>
        )}
        {tab === "readings" && isEditable && (
          <View className="-my-1 flex-row gap-2">
            <Chip
              label="Guided"
              isSelected={roundIndex !== null}
              onPress={() =>
                setRoundIndex(findUnfinishedRoundIndex(study) ?? 0)
              }
            />
            <Chip
              label="Grid"
              isSelected={roundIndex === null}
              onPress={() => setRoundIndex(null)}
            />
          </View>
        )}
        {tab === "readings" &&
          (roundIndex === null ? (
            <ReadingsGrid record={root} isEditable={isEditable} />
          ) : (
            <GuidedRound
              record={root}
              roundIndex={roundIndex}
              onFinish={() => finishRound(roundIndex)}
            />
          ))}
        {tab === "result" && (
          <>
            {state.status === "incomplete" ? (
              <MissingReadings
                study={study}
                missingCells={state.missingCells}
              />
            ) : (
              <StudyResult study={study} result={state} />
            )}
            <SectionLabel>Actions</SectionLabel>
            <ActionList tree={tree} />
            <RecordSections tree={tree} />
          </>
        )}
      </ScrollContent>
    </RecordScreen>
  );
}

export function MsaScreen({ route }: ScreenProps<"Msa">) {
  return (
    <RecordLoader type="msa_study" id={route.params.id}>
      {(tree) => <StudyEditor tree={tree} />}
    </RecordLoader>
  );
}
