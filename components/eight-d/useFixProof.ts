import { skipToken } from "@reduxjs/toolkit/query";

import { useGetFixProofQuery } from "@/store/proofApi";
import type { SiteRecord } from "@/types/records";

/** `proof` is undefined without a plan and while loading, and null when the characteristic is missing. */
export function useFixProof({ id, data }: SiteRecord<"report_8d">) {
  const { currentData, isError, refetch } = useGetFixProofQuery(
    data.proof
      ? { reportId: id, characteristicId: data.proof.characteristicId }
      : skipToken,
  );
  return { proof: currentData, isError, refetch };
}
