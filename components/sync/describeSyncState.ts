import type { LucideIcon } from "lucide-react-native";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import LogIn from "lucide-react-native/icons/log-in";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Smartphone from "lucide-react-native/icons/smartphone";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import type { Tone } from "@/config/theme";
import type { SiteSyncStatus } from "@/services/sync/types";
import { formatCount, formatNumber } from "@/utils/numbers";

export interface SyncState {
  isShared: boolean;
  isSignInRequired: boolean;
  status: SiteSyncStatus | undefined;
}

export interface SyncDescription {
  /** Short, for the chip. */
  label: string;
  title: string;
  message: string;
  icon: LucideIcon;
  tone: Tone;
}

const LOCAL_SITE: SyncDescription = {
  label: "On this phone",
  title: "Only on this phone",
  message:
    "This site is not backed up, and nobody else can see it. Share it in Settings to work on it with your team.",
  icon: Smartphone,
  tone: "neutral",
};

const SIGN_IN_REQUIRED: SyncDescription = {
  label: "Sign in",
  title: "Sign in again to sync",
  message: "Your work is safe on this phone and is sent once you sign in.",
  icon: LogIn,
  tone: "warning",
};

const SITE_MISSING: SyncDescription = {
  label: "Not synced",
  title: "The server does not list this site for you",
  message:
    "It may have been restored from an older backup. Everything is still on this phone, and you can keep working.",
  icon: TriangleAlert,
  tone: "warning",
};

const SYNCING: SyncDescription = {
  label: "Syncing",
  title: "Syncing",
  message: "You can keep working meanwhile.",
  icon: RefreshCw,
  tone: "info",
};

const SYNCED: SyncDescription = {
  label: "Synced",
  title: "Everything is synced",
  message: "Your changes and photos are on the server.",
  icon: CloudCheck,
  tone: "success",
};

export function describeSyncState({
  isShared,
  isSignInRequired,
  status,
}: SyncState): SyncDescription {
  if (!isShared) return LOCAL_SITE;
  if (isSignInRequired) return SIGN_IN_REQUIRED;
  if (!status) return SYNCING;
  if (status.connection === "site_missing") return SITE_MISSING;

  const problemCount =
    status.rejectedCount +
    status.stalledCount +
    status.failedUploadCount +
    status.deletedEditCount;
  if (problemCount > 0) {
    const label = formatCount(problemCount, "problem");
    const message = "Nothing is lost. Decide below what to do.";
    return {
      label,
      title: `${label} to look at`,
      message,
      icon: TriangleAlert,
      tone: "warning",
    };
  }

  const waitingLabel =
    status.unsentCount > 0 && `${formatNumber(status.unsentCount)} waiting`;
  if (status.connection === "offline" || status.connection === "failing") {
    return {
      label: waitingLabel || "Offline",
      title:
        status.connection === "offline"
          ? "The server is out of reach"
          : "Sync is not working right now",
      message:
        "Keep working. Your changes are saved on this phone and sent later.",
      icon: CloudOff,
      tone: "neutral",
    };
  }
  if (waitingLabel) {
    return {
      ...SYNCING,
      label: waitingLabel,
      title: "Sending your changes",
      icon: CloudUpload,
    };
  }
  return status.connection === "online" && !status.progress ? SYNCED : SYNCING;
}
