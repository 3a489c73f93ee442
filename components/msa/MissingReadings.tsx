import type { GageCell } from "@taktwell/domain";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { Banner } from "@/components/ui/Banner";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import {
  describeMissingCells,
  type Study,
} from "@/services/tools/msa/studyText";
import { formatCount } from "@/utils/numbers";

export function MissingReadings({
  study,
  missingCells,
}: {
  study: Study;
  missingCells: GageCell[];
}) {
  return (
    <>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={`${formatCount(missingCells.length, "reading")} missing`}
        message="The result needs every reading. What you entered is saved."
      />
      <RowGroup>
        {describeMissingCells(study, missingCells).map(
          ({ round, partsText }) => (
            <ListRow key={round} title={round} subtitle={partsText} />
          ),
        )}
      </RowGroup>
    </>
  );
}
