import { yupResolver } from "@hookform/resolvers/yup";
import {
  countDaysBetween,
  MAX_OEE_PERIOD_DAYS,
  type OeePeriod,
} from "@taktwell/domain";
import { useForm } from "react-hook-form";
import { object, string } from "yup";

import { FormDateField } from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";

const rangeSchema = object({
  fromDate: string().required(),
  toDate: string()
    .required()
    .test(
      "order",
      "The last day cannot be before the first.",
      (toDate, { parent }) => toDate >= parent.fromDate,
    )
    .test(
      "length",
      `A range holds at most ${MAX_OEE_PERIOD_DAYS} days.`,
      (toDate, { parent }) =>
        countDaysBetween(parent.fromDate, toDate) < MAX_OEE_PERIOD_DAYS,
    ),
});

const DATE_FIELDS = [
  { name: "fromDate", label: "First day" },
  { name: "toDate", label: "Last day" },
] as const;

interface PeriodRangeSheetProps {
  period: OeePeriod;
  onChange(period: OeePeriod): void;
  onClose(): void;
}

export function PeriodRangeSheet({
  period,
  onChange,
  onClose,
}: PeriodRangeSheetProps) {
  const form = useForm({
    resolver: yupResolver(rangeSchema),
    defaultValues: period,
  });

  async function applyRange(range: OeePeriod) {
    onChange(range);
    return true;
  }

  return (
    <FormSheet
      title="Date range"
      form={form}
      submitLabel="Show"
      onSubmit={applyRange}
      onClose={onClose}
    >
      {DATE_FIELDS.map(({ name, label }) => (
        <FormDateField
          key={name}
          control={form.control}
          name={name}
          label={label}
        />
      ))}
    </FormSheet>
  );
}
