import { useState } from "react";

import { CodeForm } from "@/components/auth/CodeForm";
import { CredentialsForm } from "@/components/auth/CredentialsForm";
import { NameForm } from "@/components/auth/NameForm";
import { OfflineOption } from "@/components/auth/OfflineOption";
import { ServerLine } from "@/components/auth/ServerLine";
import { ServerSheet } from "@/components/auth/ServerSheet";
import { SignInLayout } from "@/components/auth/SignInLayout";
import { Text } from "@/components/ui/Text";
import { useBackButton } from "@/hooks/useBackButton";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import { savePreferences } from "@/store/sessionThunks";
import { type NewSession, startSession } from "@/store/signInThunks";
import type { ScreenProps } from "@/types/navigation";

type Step =
  | { name: "credentials" | "code"; email: string }
  | { name: "name"; session: NewSession };

/** The server names a new account after the local part of its address. */
function hasDefaultName({ account: { user } }: NewSession): boolean {
  return user.email.startsWith(`${user.name}@`);
}

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">) {
  const dispatch = useAppDispatch();
  const runThunk = useThunkRunner();
  const { defaultServerUrl } = useServices();
  const { account, preferences, sites } = useAppSelector(
    ({ session }) => session,
  );
  const [step, setStep] = useState<Step>({
    name: "credentials",
    email: account?.user.email ?? "",
  });
  const [isChangingServer, setIsChangingServer] = useState(false);
  const serverUrl =
    account?.serverUrl ?? preferences.serverUrl ?? defaultServerUrl;
  const canGoBack = navigation.canGoBack();
  const localSite = sites.find(({ site }) => !site.isShared);

  const changeEmail = (email: string) =>
    setStep({ name: "credentials", email });
  useBackButton(
    step.name === "code" ? () => changeEmail(step.email) : undefined,
  );

  const finishSignIn = (session: NewSession) =>
    dispatch(
      startSession(session, { shouldOpenOnlySite: !route.params?.isJoining }),
    );

  async function handleVerified(session: NewSession) {
    if (hasDefaultName(session)) setStep({ name: "name", session });
    else await finishSignIn(session);
  }

  function continueOffline() {
    return account || preferences.isOfflineMode
      ? navigation.replace("SitePicker")
      : runThunk(savePreferences({ isOfflineMode: true }));
  }

  return (
    <SignInLayout onBack={canGoBack ? navigation.goBack : undefined}>
      {step.name === "credentials" && (
        <>
          <Text role="heading" variant="heading">
            {account ? "Sign in again" : "Sign in"}
          </Text>
          {account && (
            <Text color="textSecondary">
              Your unsent work is safe on this phone, and goes out once you are
              signed in.
            </Text>
          )}
          <CredentialsForm
            serverUrl={serverUrl}
            defaultEmail={step.email}
            onServerMissing={() => setIsChangingServer(true)}
            onCodeSent={(email) => setStep({ name: "code", email })}
            onVerified={handleVerified}
          />
          {!canGoBack && <OfflineOption onPress={continueOffline} />}
          <ServerLine
            serverUrl={serverUrl}
            onChange={account ? undefined : () => setIsChangingServer(true)}
          />
        </>
      )}
      {step.name === "code" && (
        <CodeForm
          serverUrl={serverUrl}
          email={step.email}
          onChangeEmail={() => changeEmail(step.email)}
          onVerified={handleVerified}
        />
      )}
      {step.name === "name" && (
        <NameForm
          session={step.session}
          defaultName={localSite?.members[0]?.name ?? ""}
          onNamed={finishSignIn}
        />
      )}
      {isChangingServer && (
        <ServerSheet
          serverUrl={serverUrl}
          onClose={() => setIsChangingServer(false)}
        />
      )}
    </SignInLayout>
  );
}
