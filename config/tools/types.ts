import type { Tone } from "@/config/theme";
import type {
  RecordRouteName,
  RouteAccepting,
  ToolListParams,
} from "@/types/navigation";

export interface StatusConfig {
  label: string;
  tone: Tone;
  /** Open records are counted on Home. */
  isOpen: boolean;
}

/** How the app presents one root record type. */
export interface ToolConfig {
  /** Short, for the Home tile: "8D". */
  label: string;
  listTitle: string;
  /** As it reads after "New" or "your first": "FMEA", "5S audit". */
  recordNoun: string;
  /** One line on what the tool is for. */
  description: string;
  numberPrefix: string;
  tone: Tone;
  /** The tone of a valid signature. Defaults to `success`. */
  signatureTone?: Tone;
  /** The position of its tile on Home; omitted for a type without a tile. */
  tileIndex?: number;
  listRoute: RouteAccepting<ToolListParams>;
  recordRoute: RecordRouteName;
  /** Open statuses first. */
  statuses: Record<string, StatusConfig>;
  /** Names the `data` keys of the root and its descendants in history and conflicts. */
  fieldLabels: Record<string, string>;
}
