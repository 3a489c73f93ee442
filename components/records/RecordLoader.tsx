import type { ReactNode } from "react";

import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { type RootType, TOOLS } from "@/config/tools";
import { useGetTreeQuery } from "@/store/recordsApi";
import type { RecordTree } from "@/types/records";
import { isTreeOfType } from "@/utils/recordTree";

import { DeletedState } from "./DeletedState";
import { MissingRecordState } from "./MissingRecordState";

interface RecordLoaderProps<Type extends RootType> {
  type: Type;
  id: string;
  children(tree: RecordTree<Type>): ReactNode;
}

/** Loads a record's tree for a screen, and shows its loading, error, missing and deleted states. */
export function RecordLoader<Type extends RootType>({
  type,
  id,
  children,
}: RecordLoaderProps<Type>) {
  const { currentData: tree, isError, refetch } = useGetTreeQuery(id);
  if (tree && tree.root.deletedAt === null && isTreeOfType(tree, type)) {
    return children(tree);
  }

  function renderState() {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (tree === undefined) return <Skeleton />;
    if (tree?.root.deletedAt) return <DeletedState record={tree.root} />;
    return <MissingRecordState />;
  }
  return <Screen title={TOOLS[type].label}>{renderState()}</Screen>;
}
