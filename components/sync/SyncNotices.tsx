import { StackActions } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { TOOLS } from "@/config/tools";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import { type Toast, useToast } from "@/hooks/useToast";
import type { SyncNotice } from "@/services/sync/types";
import { resumeCapture } from "@/store/attachmentThunks";
import { selectActiveSite } from "@/store/sessionSlice";
import { setSyncNotice } from "@/store/syncSlice";
import { getRejectionMessage } from "@/utils/syncMessages";

function buildToast(notice: SyncNotice): Toast {
  switch (notice.kind) {
    case "conflict":
      return {
        message:
          "You and a colleague changed the same thing. Both versions are kept.",
      };
    case "rejection":
      return {
        message: `A change was not saved. ${getRejectionMessage(notice.code)}`,
        isError: true,
      };
    case "site_removed": {
      const unsentNote =
        notice.unsentCount > 0
          ? " Your unsent work is kept under your sites."
          : "";
      return {
        message: `${notice.siteName} is no longer on this phone.${unsentNote}`,
      };
    }
  }
}

/** Mounted once. It announces sync events, and finishes a photo capture that Android interrupted. */
export function SyncNotices() {
  const dispatch = useAppDispatch();
  const runThunk = useThunkRunner();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const notice = useAppSelector(({ sync }) => sync.notice);
  const activeSiteId = useAppSelector(
    (state) => selectActiveSite(state)?.site.id,
  );

  useEffect(() => {
    if (!notice) return;
    const canReview = "siteId" in notice && notice.siteId === activeSiteId;
    const action = {
      label: "Review",
      onPress: () => navigation.navigate("Sync"),
    };
    showToast({
      ...buildToast(notice),
      action: canReview ? action : undefined,
    });
    dispatch(setSyncNotice(null));
  }, [notice, activeSiteId, dispatch, navigation, showToast]);

  const finishCapture = useEffectEvent(async () => {
    const capture = await runThunk(resumeCapture());
    if (!capture) return;
    const { root, partId } = capture;
    navigation.dispatch(
      StackActions.push(TOOLS[root.type].recordRoute, { id: root.id, partId }),
    );
    showToast({ message: "Your photo was added" });
  });
  useEffect(() => {
    if (activeSiteId) void finishCapture();
  }, [activeSiteId]);

  return null;
}
