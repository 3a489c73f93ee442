import { Pill } from "@/components/ui/Pill";
import { getStatusConfig, isRootType } from "@/config/tools";

export function StatusPill({ type, status }: { type: string; status: string }) {
  if (!isRootType(type)) return null;
  const { label, tone } = getStatusConfig(type, status);
  return <Pill label={label} tone={tone} />;
}
