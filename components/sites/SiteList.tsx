import Factory from "lucide-react-native/icons/factory";
import Smartphone from "lucide-react-native/icons/smartphone";

import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { RowGroup } from "@/components/ui/RowGroup";
import { ROLE_CONFIGS } from "@/config/roles";
import type { Site } from "@/types/sites";
import { joinDetails } from "@/utils/text";

interface SiteListProps {
  sites: Site[];
  activeSiteId: string | undefined;
  onSelect(siteId: string): void;
}

export function SiteList({ sites, activeSiteId, onSelect }: SiteListProps) {
  return (
    <RowGroup>
      {sites.map(({ id, name, role, isShared }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={joinDetails(
            ROLE_CONFIGS[role].label,
            isShared ? "Shared" : "On this phone",
          )}
          icon={isShared ? Factory : Smartphone}
          tone={isShared ? "info" : "neutral"}
          trailing={
            id === activeSiteId && <Pill label="Current" tone="success" />
          }
          onPress={() => onSelect(id)}
        />
      ))}
    </RowGroup>
  );
}
