import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useCallback } from "react";

import { isRootType, TOOLS } from "@/config/tools";
import type { RecordParams, RootStackParamList } from "@/types/navigation";

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

/** Returns a function that opens the screen of a root record of any tool. */
export function useOpenRecord() {
  const navigation = useAppNavigation();
  return useCallback(
    ({ type, id }: { type: string; id: string }, partId?: string) => {
      // The second tap of a double tap finds the screen covered already.
      if (!isRootType(type) || !navigation.isFocused()) return;
      const params: RecordParams = partId ? { id, partId } : { id };
      navigation.push(TOOLS[type].recordRoute, params);
    },
    [navigation],
  );
}
