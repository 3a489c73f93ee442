import { canManageSite } from "@taktwell/domain";
import DoorOpen from "lucide-react-native/icons/door-open";
import LogOut from "lucide-react-native/icons/log-out";
import OctagonX from "lucide-react-native/icons/octagon-x";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useSignOut } from "@/hooks/useSignOut";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { useSite } from "@/hooks/useSite";
import { useAppSelector } from "@/hooks/useStore";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import { selectAccount } from "@/store/sessionSlice";
import { eraseSite, leaveSite } from "@/store/siteThunks";

import { ErasureSheet } from "./ErasureSheet";
import { SheetRow } from "./SheetRow";

export function ExitSettings() {
  const runThunk = useThunkRunner();
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();
  const account = useAppSelector(selectAccount);
  const { site, members } = useSite();
  const hasOtherOwner = members.some(
    ({ id, role, removedAt }) =>
      id !== site.memberId && role === "owner" && !removedAt,
  );

  const isSoleOwner = site.role === "owner" && !hasOtherOwner;

  const confirmLeaving = useSingleFlight(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Leave ${site.name}?`,
      message:
        "The site leaves this phone, and your records stay in it. You need a new invite to come back.",
      confirmLabel: "Leave site",
      isDestructive: true,
    });
    if (isConfirmed) await runThunk(leaveSite(site));
  });

  return (
    <RowGroup>
      {account && (
        <ListRow
          title="Sign out"
          icon={LogOut}
          tone="neutral"
          onPress={() => void signOut()}
        />
      )}
      {site.isShared && !isSoleOwner && (
        <ListRow
          title="Leave this site"
          icon={DoorOpen}
          tone="danger"
          onPress={() => void confirmLeaving()}
        />
      )}
      {canManageSite(site.role) && (
        <SheetRow
          title="Delete this site"
          icon={OctagonX}
          tone="danger"
          renderSheet={(onClose) => (
            <ErasureSheet
              title={`Delete ${site.name}?`}
              consequences={[
                site.isShared
                  ? "Every record, photo and signature is erased, on the server and on every member's phone."
                  : "Every record, photo and signature is erased. This phone has the only copy.",
                "Export what you need to keep first.",
              ]}
              request={eraseSite(site)}
              successMessage={`${site.name} is deleted.`}
              onClose={onClose}
            />
          )}
        />
      )}
    </RowGroup>
  );
}
