import type { Role } from "@taktwell/domain";

import type { Tone } from "./theme";

export const ROLE_CONFIGS: Record<
  Role,
  { label: string; description: string; tone: Tone }
> = {
  owner: {
    label: "Owner",
    description: "Edits records, and manages members and settings",
    tone: "violet",
  },
  editor: {
    label: "Editor",
    description: "Creates, edits and signs records",
    tone: "info",
  },
  viewer: {
    label: "Viewer",
    description: "Reads and exports only",
    tone: "neutral",
  },
};
