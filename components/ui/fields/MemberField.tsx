import { useSite } from "@/hooks/useSite";

import type { Option } from "../OptionSheet";
import { toMemberOption } from "../toMemberOption";
import type { FieldProps } from "./FieldFrame";
import { SelectField } from "./SelectField";

interface MemberFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange(memberId: string | null): void;
}

export function MemberField({ value = null, ...props }: MemberFieldProps) {
  const { members } = useSite();
  const options: Option<string | null>[] = members
    .filter((member) => member.removedAt === null || member.id === value)
    .map(toMemberOption);
  return (
    <SelectField
      {...props}
      value={value ?? undefined}
      placeholder="Nobody yet"
      options={
        value === null
          ? options
          : [...options, { value: null, label: "Nobody" }]
      }
    />
  );
}
