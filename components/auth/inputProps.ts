import { MAX_NAME_LENGTH } from "@taktwell/domain";
import Mail from "lucide-react-native/icons/mail";

export const EMAIL_INPUT_PROPS = {
  icon: Mail,
  placeholder: "name@company.com",
  keyboardType: "email-address",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;

export const NAME_INPUT_PROPS = {
  maxLength: MAX_NAME_LENGTH,
  autoCapitalize: "words",
  autoCorrect: false,
} as const;
