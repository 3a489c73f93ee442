import { MAX_PASSWORD_LENGTH } from "@taktwell/domain";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import KeyRound from "lucide-react-native/icons/key-round";
import { type ComponentProps, useState } from "react";
import type { FieldValues } from "react-hook-form";

import { FormTextField } from "@/components/ui/fields/FormFields";
import { IconButton } from "@/components/ui/IconButton";

export function PasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon={KeyRound}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_PASSWORD_LENGTH}
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={`${isVisible ? "Hide" : "Show"} ${props.label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
