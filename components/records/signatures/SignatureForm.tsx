import { yupResolver } from "@hookform/resolvers/yup";
import { MAX_NAME_LENGTH } from "@taktwell/domain";
import Signature from "lucide-react-native/icons/signature";
import { type ReactNode, useRef, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard, ScrollView, View } from "react-native";
import { type InferType, object, string } from "yup";

import { Button } from "@/components/ui/Button";
import { FieldRow } from "@/components/ui/fields/FieldRow";
import { FormTextField } from "@/components/ui/fields/FormFields";
import { Footer } from "@/components/ui/Footer";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/hooks/useServices";
import { useSite } from "@/hooks/useSite";
import type { SignaturePadHandle } from "@/services/types";
import type { SignatureInput } from "@/types/signatures";
import { playHapticTick } from "@/utils/playHapticTick";

const signerSchema = object({
  name: string().trim().required("Enter your name."),
  role: string().trim().required("Enter your role."),
});

interface SignatureFormProps {
  /** Says what is being signed. */
  children: ReactNode;
  initialRole?: string;
  /** Disables confirming, and says why. */
  blocker?: string | null;
  /** Resolves to true when the signature is stored. */
  onSubmit(input: SignatureInput): Promise<boolean>;
}

/** Name, role, pad and footer. Use it as the content of a `Screen` with `isScrollable={false}`. */
export function SignatureForm({
  children,
  initialRole = "",
  blocker,
  onSubmit,
}: SignatureFormProps) {
  const { SignaturePad } = useServices();
  const { site, getMemberName } = useSite();
  const accountName = getMemberName(site.memberId);
  const padRef = useRef<SignaturePadHandle>(null);
  const [padError, setPadError] = useState<string | null>(null);
  const form = useForm({
    resolver: yupResolver(signerSchema),
    defaultValues: { name: accountName, role: initialRole },
  });
  const name = useWatch({ control: form.control, name: "name" }).trim();

  async function submitSignature(signer: InferType<typeof signerSchema>) {
    try {
      const imageUrl = await padRef.current?.readImage();
      if (!imageUrl) setPadError("Draw your signature first.");
      else if (await onSubmit({ ...signer, imageUrl })) playHapticTick();
    } catch (error) {
      console.error("submitSignature failed", error);
      setPadError("Not signed. Try again.");
    }
  }

  function finishStroke() {
    setPadError(null);
    Keyboard.dismiss();
  }

  return (
    <>
      <View className="w-full max-w-[720px] flex-1 self-center">
        {/* Only the part above the pad scrolls: a scroll view would take the strokes. */}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="shrink grow-0"
          contentContainerClassName="gap-3 p-4"
        >
          {children}
          <FieldRow>
            <FormTextField
              control={form.control}
              name="name"
              label="Name"
              maxLength={MAX_NAME_LENGTH}
              autoCapitalize="words"
            />
            <FormTextField
              control={form.control}
              name="role"
              label="Role"
              placeholder="Job title"
              maxLength={MAX_NAME_LENGTH}
            />
          </FieldRow>
          {name !== accountName && (
            <Text variant="caption">
              {`The signature will show that ${accountName}’s account was used.`}
            </Text>
          )}
        </ScrollView>
        <View className="max-h-[340px] min-h-[220px] flex-1 gap-1.5 px-4 pb-3">
          <Text
            role={padError ? "alert" : undefined}
            variant="label"
            color={padError ? "dangerText" : "textLabel"}
          >
            {padError ?? "Sign with your finger"}
          </Text>
          <View
            className={`flex-1 overflow-hidden rounded-2xl border ${padError ? "border-danger" : "border-border-strong"}`}
          >
            <SignaturePad ref={padRef} onStrokeEnd={finishStroke} />
            <View
              pointerEvents="none"
              className="absolute bottom-[28%] left-6 right-6 h-px bg-border-strong"
            />
          </View>
        </View>
      </View>
      <Footer hint={blocker}>
        <Button
          label="Clear"
          variant="secondary"
          onPress={() => padRef.current?.clearDrawing()}
        />
        <Button
          label="Confirm signature"
          icon={Signature}
          isDisabled={!!blocker}
          onPress={() => form.handleSubmit(submitSignature)()}
          className="flex-1"
        />
      </Footer>
    </>
  );
}
