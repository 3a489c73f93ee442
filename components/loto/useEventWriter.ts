import { getLotoEventReference } from "@taktwell/domain";

import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useSite } from "@/hooks/useSite";
import { buildSignature } from "@/services/signatures/buildSignature";
import {
  buildEventData,
  type EventFields,
} from "@/services/tools/loto/buildLotoRecords";
import type { RunTree } from "@/services/tools/loto/getLockoutState";
import type { SignatureInput, SignatureType } from "@/types/signatures";
import { playHapticTick } from "@/utils/playHapticTick";

/** Appends events to a run in the current member's name. Each function resolves to true when saved. */
export function useEventWriter(tree: RunTree) {
  const services = useServices();
  const { memberId } = useSite().site;
  const { writeEdits } = useRecordWriter();

  const buildEvent = (fields: EventFields) => ({
    type: "loto_event" as const,
    id: services.hashing.createUuid(),
    parentId: tree.root.id,
    data: buildEventData(tree, memberId, fields),
  });

  return {
    async addEvent(fields: EventFields): Promise<boolean> {
      const record = buildEvent(fields);
      const isSaved = await writeEdits([{ kind: "create", record }]);
      if (isSaved) playHapticTick();
      return isSaved;
    },

    /** Stores the event and its signature in one transaction. */
    async addSignedEvent(
      fields: EventFields,
      signatureType: SignatureType,
      input: SignatureInput,
    ): Promise<boolean> {
      const event = buildEvent(fields);
      // Signed content excludes the envelope, so the run's stands in for the unsaved event's.
      const descendants = [...tree.descendants, { ...tree.root, ...event }];
      const signature = await buildSignature(
        services,
        { ...tree, descendants },
        {
          ...input,
          signerId: memberId,
          signatureType,
          sections: [getLotoEventReference(event.id)],
        },
      );
      return writeEdits([
        { kind: "create", record: event },
        { kind: "create", record: signature },
      ]);
    },
  };
}
