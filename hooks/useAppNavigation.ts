import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useCallback } from "react";

import { isRootType, TOOLS } from "@/config/tools";
import type { RootStackParamList } from "@/types/navigation";

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

/** Returns a function that opens the screen of a root record of any tool. */
export function useOpenRecord() {
  const navigation = useAppNavigation();
  return useCallback(
    ({ type, id }: { type: string; id: string }, partId?: string) => {
      if (!isRootType(type)) return;
      navigation.push(
        TOOLS[type].recordRoute,
        partId ? { id, partId } : { id },
      );
    },
    [navigation],
  );
}
