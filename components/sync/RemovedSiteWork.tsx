import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useListRemovedSitesQuery } from "@/store/syncApi";
import { formatCount } from "@/utils/numbers";

import { RejectionButtons } from "./RejectionButtons";

/** The unsent work of sites that the account has lost. It needs no active site. */
export function RemovedSiteWork() {
  const { currentData: sites = [] } = useListRemovedSitesQuery();
  return sites.map(({ siteId, siteName, unsentCount }) => (
    <Card key={siteId} title={`Unsent work from ${siteName}`}>
      <Text color="textLabel">
        {`You are no longer a member, and ${formatCount(unsentCount, "change")} of yours did not reach the site. Share the file with someone who is.`}
      </Text>
      <RejectionButtons selection={{ siteId }} canResend={false} />
    </Card>
  ));
}
