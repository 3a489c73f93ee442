import type { EnergyType } from "@taktwell/domain";
import type { LucideIcon } from "lucide-react-native";
import Cog from "lucide-react-native/icons/cog";
import Droplet from "lucide-react-native/icons/droplet";
import Flame from "lucide-react-native/icons/flame";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Wind from "lucide-react-native/icons/wind";
import Zap from "lucide-react-native/icons/zap";
import { View } from "react-native";

import { Pill } from "@/components/ui/Pill";
import {
  type EnergySource,
  formatEnergy,
} from "@/services/tools/loto/procedureText";

export const ENERGY_ICONS: Record<EnergyType, LucideIcon> = {
  electric: Zap,
  hydraulic: Droplet,
  pneumatic: Wind,
  mechanical: Cog,
  thermal: Flame,
  chemical: FlaskConical,
};

export function EnergyPills({ sources }: { sources: EnergySource[] }) {
  if (sources.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {sources.map((source) => (
        <Pill
          key={source.id}
          tone="neutral"
          icon={ENERGY_ICONS[source.type]}
          label={formatEnergy(source)}
        />
      ))}
    </View>
  );
}
