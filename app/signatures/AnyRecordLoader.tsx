import type { ReactNode } from "react";

import { MissingRecordState } from "@/components/records/MissingRecordState";
import { RecordLoader } from "@/components/records/RecordLoader";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import type { RootType } from "@/config/tools";
import { useGetTreeQuery } from "@/store/recordsApi";
import type { RecordTree } from "@/types/records";

interface AnyRecordLoaderProps {
  id: string;
  title: string;
  children(tree: RecordTree<RootType>): ReactNode;
}

/** A `RecordLoader` for a route that serves every root type. */
export function AnyRecordLoader({ id, title, children }: AnyRecordLoaderProps) {
  const { currentData: tree, isError, refetch } = useGetTreeQuery(id);
  if (tree) {
    return (
      <RecordLoader type={tree.root.type} id={id}>
        {children}
      </RecordLoader>
    );
  }
  return (
    <Screen title={title}>
      {isError && <ErrorState onRetry={refetch} />}
      {!isError && tree === undefined && <Skeleton />}
      {tree === null && <MissingRecordState />}
    </Screen>
  );
}
