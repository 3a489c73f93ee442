import type { Role } from "@taktwell/domain";

import { Pill } from "@/components/ui/Pill";
import { ROLE_CONFIGS } from "@/config/roles";

export function RolePill({ role }: { role: Role }) {
  const { label, tone } = ROLE_CONFIGS[role];
  return <Pill label={label} tone={tone} />;
}
