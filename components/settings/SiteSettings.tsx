import { canManageSite, resolveTimeZone } from "@taktwell/domain";
import Factory from "lucide-react-native/icons/factory";
import Globe from "lucide-react-native/icons/globe";
import Ruler from "lucide-react-native/icons/ruler";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Users from "lucide-react-native/icons/users";
import { useMemo } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { ROLE_CONFIGS } from "@/config/roles";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSite } from "@/hooks/useSite";
import { saveSiteSettings } from "@/store/siteThunks";
import { formatCount, formatNumber } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";
import { listTimeZoneOptions } from "@/utils/timeZones";

import { ChoiceRow } from "./ChoiceRow";
import { NameSheet } from "./NameSheet";
import { RpnThresholdSheet } from "./RpnThresholdSheet";
import { SheetRow } from "./SheetRow";

const UNIT_OPTIONS = [
  {
    value: "metric",
    label: "Metric",
    description:
      "New characteristics and gauges start in mm. Stored values stay as they are.",
  },
  {
    value: "imperial",
    label: "Imperial",
    description:
      "New characteristics and gauges start in inches. Stored values stay as they are.",
  },
] as const;

export function SiteSettings() {
  const navigation = useAppNavigation();
  const { site, members } = useSite();
  const isEditable = canManageSite(site.role);
  const memberCount = members.filter(({ removedAt }) => !removedAt).length;
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions(site.timezone),
    [site.timezone],
  );
  return (
    <>
      <RowGroup>
        <SheetRow
          title="Site name"
          subtitle={site.name}
          icon={Factory}
          isEditable={isEditable}
          renderSheet={(onClose) => (
            <NameSheet
              title="Rename site"
              label="Site name"
              name={site.name}
              saveName={(name) => saveSiteSettings(site, { name })}
              onClose={onClose}
            />
          )}
        />
        {site.isShared && (
          <ListRow
            title="Members"
            subtitle={joinDetails(
              formatCount(memberCount, "person", "people"),
              `Your role: ${ROLE_CONFIGS[site.role].label}`,
            )}
            icon={Users}
            onPress={() => navigation.navigate("Members")}
          />
        )}
        <ChoiceRow
          title="Time zone"
          icon={Globe}
          isEditable={isEditable}
          options={timeZoneOptions}
          value={site.timezone}
          saveValue={(timezone) => saveSiteSettings(site, { timezone })}
        />
        <ChoiceRow
          title="Units"
          icon={Ruler}
          tone="violet"
          isEditable={isEditable}
          options={UNIT_OPTIONS}
          value={site.units}
          saveValue={(units) => saveSiteSettings(site, { units })}
        />
        <SheetRow
          title="RPN threshold"
          subtitle={`Flags FMEA rows from ${formatNumber(site.rpnThreshold)}`}
          icon={ShieldAlert}
          tone="warning"
          isEditable={isEditable}
          renderSheet={(onClose) => <RpnThresholdSheet onClose={onClose} />}
        />
      </RowGroup>
      {site.timezone !== "UTC" && resolveTimeZone(site.timezone) === "UTC" && (
        <Text role="alert" variant="caption" color="danger" className="px-1">
          This phone does not know the time zone {site.timezone}, so it shows
          times and days in UTC.
        </Text>
      )}
      {!isEditable && (
        <Text variant="caption" className="px-1">
          Only an owner can change the site and report settings.
        </Text>
      )}
    </>
  );
}
