import { yupResolver } from "@hookform/resolvers/yup";
import { MAX_RPN_THRESHOLD, MIN_RPN_THRESHOLD } from "@taktwell/domain";
import { useForm } from "react-hook-form";
import { object } from "yup";

import { FormError } from "@/components/ui/fields/FormError";
import { FormNumberField } from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { useFormRequest } from "@/hooks/useFormRequest";
import { useSite } from "@/hooks/useSite";
import { saveSiteSettings } from "@/store/siteThunks";
import { createNumberSchema } from "@/utils/formSchemas";
import { parseDecimal } from "@/utils/numbers";

const thresholdSchema = object({
  threshold: createNumberSchema({
    min: MIN_RPN_THRESHOLD,
    max: MAX_RPN_THRESHOLD,
    isInteger: true,
  }).required("Enter a threshold."),
});

export function RpnThresholdSheet({ onClose }: { onClose(): void }) {
  const { site } = useSite();
  const form = useForm({
    resolver: yupResolver(thresholdSchema),
    defaultValues: { threshold: String(site.rpnThreshold) },
  });
  const sendRequest = useFormRequest(form);
  return (
    <FormSheet
      title="RPN threshold"
      form={form}
      submitLabel="Save"
      onSubmit={({ threshold }) =>
        sendRequest(
          saveSiteSettings(site, {
            rpnThreshold: parseDecimal(threshold) ?? site.rpnThreshold,
          }),
        )
      }
      onClose={onClose}
    >
      <FormNumberField
        control={form.control}
        name="threshold"
        label="Flag from an RPN of"
        hint="It applies to every FMEA of this site. A severity of 9 or 10 is always flagged."
        isInteger
        isLarge
        autoFocus
      />
      <FormError control={form.control} />
    </FormSheet>
  );
}
