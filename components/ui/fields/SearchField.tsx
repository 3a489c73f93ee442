import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";

import { IconButton } from "../IconButton";
import { TextField, type TextFieldProps } from "./TextField";

const MAX_SEARCH_LENGTH = 200;

export function SearchField(props: TextFieldProps) {
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      maxLength={MAX_SEARCH_LENGTH}
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      accessory={
        props.value !== "" && (
          <IconButton
            icon={X}
            label="Clear search"
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}
