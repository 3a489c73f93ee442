import {
  clampValue,
  EIGHT_D_STEP_KEYS,
  type EightDAssessment,
  type EightDStepKey,
} from "@taktwell/domain";
import Check from "lucide-react-native/icons/check";
import Flag from "lucide-react-native/icons/flag";
import { useEffect, useRef } from "react";
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { EIGHT_D_STEPS, getStepLabel } from "@/config/tools/eightDLabels";

/** The nine steps, then the page that signs and closes the report. */
export type EightDPage = EightDStepKey | "closure";

export const EIGHT_D_PAGES: EightDPage[] = [...EIGHT_D_STEP_KEYS, "closure"];

const ITEM_WIDTH = 70;
const MAX_FONT_SCALE = 1.5;

interface RailItemProps {
  page: EightDPage;
  width: number;
  isCurrent: boolean;
  isDone: boolean;
  /** Null for the first item, which has no connector before it. */
  isPreviousDone: boolean | null;
  onPress(): void;
}

function Connector({ isDone }: { isDone: boolean | null }) {
  const colorClassName = isDone ? "bg-success-fill" : "bg-border";
  return (
    <View
      className={`h-0.5 flex-1 ${isDone === null ? "bg-transparent" : colorClassName}`}
    />
  );
}

function RailItem({
  page,
  width,
  isCurrent,
  isDone,
  isPreviousDone,
  onPress,
}: RailItemProps) {
  const isClosure = page === "closure";
  const name = isClosure ? "Sign-off" : EIGHT_D_STEPS[page].name;
  const openClassName = isCurrent ? "bg-primary" : "bg-neutral-soft";
  const markColor = isDone || isCurrent ? "onFill" : "neutralText";
  return (
    <Pressable
      role="tab"
      aria-label={`${isClosure ? name : getStepLabel(page)}${isDone ? ", done" : ""}`}
      aria-selected={isCurrent}
      onPress={() => onPress()}
      className="items-center gap-0.5 py-2 active:opacity-60"
      style={{ width }}
    >
      <View className="flex-row items-center self-stretch">
        <Connector isDone={isPreviousDone} />
        <View
          className={`rounded-full border-2 p-0.5 ${isCurrent ? "border-accent" : "border-transparent"}`}
        >
          <View
            className={`h-10 w-10 items-center justify-center rounded-full ${isDone ? "bg-success-fill" : openClassName}`}
          >
            {isDone || isClosure ? (
              <Icon icon={isDone ? Check : Flag} color={markColor} size={18} />
            ) : (
              <Text
                variant="label"
                weight="bold"
                color={markColor}
                maxFontSizeMultiplier={1.3}
              >
                {page}
              </Text>
            )}
          </View>
        </View>
        <Connector isDone={isClosure ? null : isDone} />
      </View>
      <Text
        variant="small"
        weight={isCurrent ? "semibold" : "medium"}
        color={isCurrent ? "accent" : "textSecondary"}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={1}
      >
        {name}
      </Text>
    </Pressable>
  );
}

interface StepRailProps {
  assessment: EightDAssessment;
  currentPage: EightDPage;
  onSelect(page: EightDPage): void;
}

export function StepRail({ assessment, currentPage, onSelect }: StepRailProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const itemWidth = ITEM_WIDTH * clampValue(fontScale, 1, MAX_FONT_SCALE);
  const scrollX = Math.max(
    0,
    (EIGHT_D_PAGES.indexOf(currentPage) + 0.5) * itemWidth - windowWidth / 2,
  );
  const doneFlags = EIGHT_D_PAGES.map((page) =>
    page === "closure"
      ? assessment.status === "closed"
      : !assessment.openStepKeys.includes(page),
  );

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollX });
  }, [scrollX]);

  return (
    <View role="tablist" className="border-b border-border bg-surface">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-center px-1"
        // Before the first layout there is no content to scroll.
        onContentSizeChange={() =>
          scrollViewRef.current?.scrollTo({ x: scrollX, animated: false })
        }
      >
        {EIGHT_D_PAGES.map((page, index) => (
          <RailItem
            key={page}
            page={page}
            width={itemWidth}
            isCurrent={page === currentPage}
            isDone={doneFlags[index] ?? false}
            isPreviousDone={doneFlags[index - 1] ?? null}
            onPress={() => onSelect(page)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
