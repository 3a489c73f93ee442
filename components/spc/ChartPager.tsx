import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { CHART_PAGE_SIZE } from "@/services/tools/spc/loadSpcSeries";
import { formatNumber } from "@/utils/numbers";

interface ChartPagerProps {
  /** 0 is the newest page. */
  pageIndex: number;
  subgroupCount: number;
  onChange(pageIndex: number): void;
}

export function ChartPager({
  pageIndex,
  subgroupCount,
  onChange,
}: ChartPagerProps) {
  const lastPageIndex = Math.ceil(subgroupCount / CHART_PAGE_SIZE) - 1;
  if (lastPageIndex < 1) return null;
  const lastNumber = subgroupCount - pageIndex * CHART_PAGE_SIZE;
  const firstNumber = Math.max(1, lastNumber - CHART_PAGE_SIZE + 1);
  const isOldest = pageIndex >= lastPageIndex;
  const isNewest = pageIndex === 0;
  return (
    <View className="-mx-3 -my-2 flex-row items-center">
      <IconButton
        icon={ChevronsLeft}
        label="Oldest page"
        isDisabled={isOldest}
        onPress={() => onChange(lastPageIndex)}
      />
      <IconButton
        icon={ChevronLeft}
        label="Earlier page"
        isDisabled={isOldest}
        onPress={() => onChange(pageIndex + 1)}
      />
      <Text variant="caption" className="flex-1 text-center">
        {`${formatNumber(firstNumber)}–${formatNumber(lastNumber)} of ${formatNumber(subgroupCount)}`}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Later page"
        isDisabled={isNewest}
        onPress={() => onChange(pageIndex - 1)}
      />
      <IconButton
        icon={ChevronsRight}
        label="Newest page"
        isDisabled={isNewest}
        onPress={() => onChange(0)}
      />
    </View>
  );
}
