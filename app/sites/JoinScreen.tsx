import { yupResolver } from "@hookform/resolvers/yup";
import { INVITE_CODE_LENGTH, normalizeInviteCode } from "@taktwell/domain";
import Ticket from "lucide-react-native/icons/ticket";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { object, string } from "yup";

import { AccountRow } from "@/components/sites/AccountRow";
import { SignInRequiredBanner } from "@/components/sites/SignInRequiredBanner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { FormError } from "@/components/ui/fields/FormError";
import { FormTextField } from "@/components/ui/fields/FormFields";
import { Footer } from "@/components/ui/Footer";
import { IconTile } from "@/components/ui/IconTile";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useFormRequest } from "@/hooks/useFormRequest";
import { useAppSelector } from "@/hooks/useStore";
import { joinSite } from "@/store/siteThunks";
import type { ScreenProps } from "@/types/navigation";

const joinSchema = object({
  code: string()
    .transform(normalizeInviteCode)
    .defined()
    .length(
      INVITE_CODE_LENGTH,
      `Enter the ${INVITE_CODE_LENGTH} characters from your invite.`,
    ),
});

export function JoinScreen({ navigation, route }: ScreenProps<"Join">) {
  const { account, preferences } = useAppSelector(({ session }) => session);
  const form = useForm({
    resolver: yupResolver(joinSchema),
    // `values` follows a second link that opens while this screen is mounted.
    values: { code: route.params?.code ?? "" },
  });
  const sendRequest = useFormRequest(form, {
    invalid_invite: "code",
    invite_email_mismatch: "code",
  });
  const submitForm = form.handleSubmit(({ code }) =>
    sendRequest(joinSite(code)),
  );
  const exitRoute =
    account || preferences.isOfflineMode ? "SitePicker" : "SignIn";

  return (
    <Screen
      title="Join a site"
      footer={
        <Footer>
          {!navigation.canGoBack() && (
            <Button
              label="Not now"
              variant="secondary"
              onPress={() => navigation.replace(exitRoute)}
            />
          )}
          <Button
            label={account ? "Join site" : "Sign in to join"}
            isLoading={form.formState.isSubmitting}
            onPress={
              account
                ? submitForm
                : () => navigation.navigate("SignIn", { isJoining: true })
            }
            className="flex-1"
          />
        </Footer>
      }
    >
      <SignInRequiredBanner />
      <Card>
        <View className="flex-row items-center gap-3">
          <IconTile icon={Ticket} tone="success" />
          <Text color="textLabel" className="flex-1">
            An invite works only for the e-mail address that it was sent to.
          </Text>
        </View>
        <FormTextField
          control={form.control}
          name="code"
          label="Invite code"
          hint="You can also paste the whole link."
          isLarge
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <FormError control={form.control} />
      {account && (
        <RowGroup>
          <AccountRow />
        </RowGroup>
      )}
    </Screen>
  );
}
