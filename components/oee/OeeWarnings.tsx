import type { OeeResult } from "@taktwell/domain";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { Banner } from "@/components/ui/Banner";
import { listOeeWarnings } from "@/utils/oee/formatOee";

interface OeeWarningsProps {
  result: OeeResult;
  hasOverlap?: boolean;
}

export function OeeWarnings({ result, hasOverlap }: OeeWarningsProps) {
  return listOeeWarnings(result, hasOverlap).map((warning) => (
    <Banner
      key={warning.title}
      tone="warning"
      icon={TriangleAlert}
      {...warning}
    />
  ));
}
