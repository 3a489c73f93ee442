import type { FieldProps } from "@/components/ui/fields/FieldFrame";
import { SelectField } from "@/components/ui/fields/SelectField";
import { useMachines } from "@/hooks/useMachines";

interface MachineFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange(machineId: string | null): void;
}

export function MachineField({ value = null, ...props }: MachineFieldProps) {
  const { machines = [] } = useMachines();
  const options = machines.map(({ id, data }) => ({
    value: id,
    label: data.name,
    description: data.area,
  }));
  return (
    <SelectField<string | null>
      {...props}
      value={value}
      options={[{ value: null, label: "No machine" }, ...options]}
    />
  );
}
