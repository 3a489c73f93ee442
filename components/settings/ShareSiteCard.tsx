import { useIsFocused } from "@react-navigation/native";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useSite } from "@/hooks/useSite";
import { useAppSelector } from "@/hooks/useStore";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import { useToast } from "@/hooks/useToast";
import { selectAccount } from "@/store/sessionSlice";
import { shareLocalSite } from "@/store/siteThunks";

export function ShareSiteCard() {
  const navigation = useAppNavigation();
  const runThunk = useThunkRunner();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { site } = useSite();
  const account = useAppSelector(selectAccount);
  const [isSharing, setIsSharing] = useState(false);
  const isSigningInRef = useRef(false);

  async function shareSite() {
    if (!account) {
      isSigningInRef.current = true;
      return navigation.navigate("SignIn");
    }
    const isConfirmed = await requestConfirmation({
      title: `Share ${site.name}?`,
      message: `Every record and photo goes to the server, with ${account.user.email} as the owner. Only people you invite can see it.`,
      confirmLabel: "Share site",
    });
    if (!isConfirmed) return;
    setIsSharing(true);
    const result = await runThunk(shareLocalSite(site.id));
    setIsSharing(false);
    if (result !== null) {
      showToast({ message: "Shared. Invite your team under Members." });
    }
  }

  const resumeSharing = useEffectEvent(() => {
    if (isSigningInRef.current && account) void shareSite();
    isSigningInRef.current = false;
  });
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) resumeSharing();
  }, [isFocused]);

  return (
    <Banner
      tone="info"
      icon={Smartphone}
      title="This site is only on this phone"
      message={`${account ? "Share it" : "Sign in and share it"} to back it up and to work with your team.`}
    >
      <Button
        label="Share this site"
        icon={CloudUpload}
        isLoading={isSharing}
        onPress={shareSite}
      />
    </Banner>
  );
}
