import { yupResolver } from "@hookform/resolvers/yup";
import { getViolationKey } from "@taktwell/domain";
import { useController, useForm } from "react-hook-form";
import { array, type InferType, object, string } from "yup";

import { ErrorState } from "@/components/ui/ErrorState";
import { FieldFrame } from "@/components/ui/fields/FieldFrame";
import { FormTextField } from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { Sheet } from "@/components/ui/Sheet";
import { buildUpdate, useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useSite } from "@/hooks/useSite";
import type { Characteristic, SubgroupPoint } from "@/services/tools/spc/types";
import { useListSpcAlertsQuery } from "@/store/spcApi";
import { getCurrentInstant } from "@/utils/dates";

import { AlertList } from "./AlertList";

const TITLE = "Out of control";

const acknowledgementSchema = object({
  cause: string().trim().required("Say what caused it."),
  subgroupIds: array(string().required())
    .required()
    .min(1, "Tick the alerts that this cause explains."),
});

interface AlertSheetProps {
  characteristic: Characteristic;
  onClose(): void;
}

function AcknowledgementForm({
  characteristic,
  alerts,
  onClose,
}: AlertSheetProps & { alerts: SubgroupPoint[] }) {
  const { site } = useSite();
  const { clock } = useServices();
  const { writeEdits } = useRecordWriter();
  const form = useForm({
    resolver: yupResolver(acknowledgementSchema),
    defaultValues: {
      cause: "",
      subgroupIds: alerts.slice(-1).map(({ subgroup }) => subgroup.id),
    },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: "subgroupIds",
  });

  function acknowledgeAlerts({
    cause,
    subgroupIds,
  }: InferType<typeof acknowledgementSchema>) {
    const selectedIds = new Set(subgroupIds);
    const acknowledgedAt = getCurrentInstant(clock);
    return writeEdits(
      alerts
        .filter(({ subgroup }) => selectedIds.has(subgroup.id))
        .map(({ subgroup, violations }) =>
          buildUpdate(subgroup, {
            acknowledgement: {
              cause,
              memberId: site.memberId,
              acknowledgedAt,
              violationKeys: violations.map(getViolationKey),
            },
          }),
        ),
    );
  }

  return (
    <FormSheet
      title={TITLE}
      form={form}
      submitLabel="Acknowledge"
      onSubmit={acknowledgeAlerts}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="cause"
        label="Cause"
        placeholder="What happened, and what was done"
        multiline
      />
      <FieldFrame label="It explains" error={fieldState.error?.message}>
        <AlertList
          characteristic={characteristic}
          alerts={alerts}
          selection={{ ids: field.value, onChange: field.onChange }}
        />
      </FieldFrame>
    </FormSheet>
  );
}

/** The open alerts of a characteristic. An editor acknowledges them with a cause. */
export function AlertSheet({ characteristic, onClose }: AlertSheetProps) {
  const { canEdit } = useSite();
  const {
    data: alerts,
    isError,
    refetch,
  } = useListSpcAlertsQuery({ characteristic });
  if (!alerts && !isError) return null;
  if (alerts && canEdit) {
    return (
      <AcknowledgementForm
        characteristic={characteristic}
        alerts={alerts}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={TITLE} onClose={onClose}>
      {alerts ? (
        <AlertList characteristic={characteristic} alerts={alerts} />
      ) : (
        <ErrorState onRetry={refetch} />
      )}
    </Sheet>
  );
}
