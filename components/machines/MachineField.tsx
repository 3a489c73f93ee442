import type { FieldProps } from "@/components/ui/fields/FieldFrame";
import { SelectField } from "@/components/ui/fields/SelectField";
import { useRecords } from "@/hooks/useRecords";

interface MachineFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange(machineId: string | null): void;
}

export function MachineField({ value = null, ...props }: MachineFieldProps) {
  const machines = useRecords({ type: "machine" }) ?? [];
  const options = machines
    .map(({ id, data }) => ({
      value: id,
      label: data.name,
      description: data.area,
    }))
    .sort((left, right) => left.label.localeCompare(right.label));
  return (
    <SelectField<string | null>
      {...props}
      value={value}
      options={[{ value: null, label: "No machine" }, ...options]}
    />
  );
}
