import { useEffect, useEffectEvent, useState } from "react";

import type { Attachment } from "@/services/media/createMediaFiles";
import { openActiveSite } from "@/store/openActiveSite";

import { useSite } from "./useSite";
import { useAppDispatch } from "./useStore";

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

/**
 * Returns a URI for display: undefined while loading, null while the file is
 * not available. It keeps trying, because a record arrives before its file.
 */
export function useAttachmentUri(
  attachment: Attachment,
): string | null | undefined {
  const dispatch = useAppDispatch();
  const { isShared } = useSite().site;
  const { id } = attachment;
  const [result, setResult] = useState<{ id: string; uri: string | null }>();

  const loadUri = useEffectEvent(async () => {
    try {
      const { media } = await dispatch(openActiveSite());
      return await media.getFileUri(attachment);
    } catch (error) {
      console.error("loading an attachment failed", error);
      return null;
    }
  });

  useEffect(() => {
    let isMounted = true;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    async function updateUri(retryDelayMs: number) {
      const uri = await loadUri();
      if (!isMounted) return;
      setResult({ id, uri });
      if (uri !== null || !isShared) return;
      const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      timeoutId = setTimeout(() => void updateUri(nextDelayMs), retryDelayMs);
    }
    void updateUri(FIRST_RETRY_DELAY_MS);
    return () => {
      isMounted = false;
      clearTimeout(timeoutId);
    };
  }, [id, isShared]);

  return result?.id === id ? result.uri : undefined;
}
