import { FISHBONE_CATEGORIES } from "@taktwell/domain";
import Plus from "lucide-react-native/icons/plus";
import Target from "lucide-react-native/icons/target";
import { View } from "react-native";

import { ResponsiveChart } from "@/components/charts/ResponsiveChart";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { RowGroup } from "@/components/ui/RowGroup";
import { MAX_LABEL_SCALE, Text } from "@/components/ui/Text";
import { FISHBONE_CATEGORY_LABELS } from "@/config/tools/rcaLabels";
import type { SiteRecord } from "@/types/records";
import {
  buildFishboneDrawing,
  describeFishbone,
} from "@/utils/charts/buildFishboneDrawing";
import { formatCount } from "@/utils/numbers";

import type { CauseTarget } from "./CauseSheet";

interface FishboneProps {
  analysis: SiteRecord<"rca">;
  /** Omit it for a read-only fishbone. */
  onEditCause?(target: CauseTarget): void;
}

/** The diagram, then one list per category with each cause in full. */
export function Fishbone({ analysis, onEditCause }: FishboneProps) {
  const { data } = analysis;
  return (
    <>
      <Card>
        <ResponsiveChart
          buildDrawing={(width) => buildFishboneDrawing(data, width)}
          accessibilityLabel={describeFishbone(data)}
        />
      </Card>
      {FISHBONE_CATEGORIES.map((category) => {
        const label = FISHBONE_CATEGORY_LABELS[category];
        const causes = data.causes.filter(
          (cause) => cause.category === category,
        );
        return (
          <RowGroup key={category}>
            <View
              className={`min-h-12 flex-row items-center gap-2 bg-tint pl-4 ${onEditCause ? "pr-1" : "pr-4"}`}
            >
              <Text
                role="heading"
                variant="title"
                color="infoText"
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                className="flex-1"
              >
                {label}
              </Text>
              <Text variant="caption" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {formatCount(causes.length, "cause")}
              </Text>
              {onEditCause && (
                <IconButton
                  icon={Plus}
                  color="accent"
                  label={`Add cause to ${label}`}
                  onPress={() => onEditCause({ analysis, category })}
                />
              )}
            </View>
            {causes.map(({ id, text }) => (
              <ListRow
                key={id}
                title={text}
                trailing={
                  id === data.rootCauseId && (
                    <Pill label="Root" icon={Target} tone="danger" />
                  )
                }
                onPress={
                  onEditCause &&
                  (() => onEditCause({ analysis, category, causeId: id }))
                }
              />
            ))}
          </RowGroup>
        );
      })}
    </>
  );
}
