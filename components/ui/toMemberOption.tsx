import { Avatar } from "./Avatar";
import type { Option } from "./OptionSheet";

export function toMemberOption({
  id,
  name,
}: {
  id: string;
  name: string;
}): Option<string> {
  return { value: id, label: name, leading: <Avatar name={name} /> };
}
