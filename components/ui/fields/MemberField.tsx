import { Avatar } from "../Avatar";
import type { Option } from "../OptionSheet";

import type { FieldProps } from "./FieldFrame";
import { SelectField } from "./SelectField";

import { useSite } from "@/hooks/useSite";

interface MemberFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange(memberId: string | null): void;
}

export function MemberField({ value = null, ...props }: MemberFieldProps) {
  const { members } = useSite();
  const options: Option<string | null>[] = members
    .filter((member) => member.removedAt === null || member.id === value)
    .map(({ id, name }) => ({
      value: id,
      label: name,
      leading: <Avatar name={name} />,
    }));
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
