import {
  calculateOee,
  getShiftState,
  measureShift,
  type OeeResult,
} from "@taktwell/domain";

import { getReasonLabel } from "@/config/tools/oee";
import { joinDetails } from "@/utils/text";

import { getSignedAttachments, sortById } from "../signedContent";
import type { ToolDefinition } from "../types";
import { findShiftMachine, readShiftTree } from "./readShiftTree";

export interface ShiftDetail {
  start: string;
  end: string;
  totalCount: number;
  goodCount: number;
  /** Null for a live shift, whose figures depend on the time. */
  result: OeeResult | null;
}

export const shiftDefinition: ToolDefinition<"shift_log", ShiftDetail> = {
  getTitle: (tree) =>
    joinDetails(
      findShiftMachine(tree)?.data.name ?? "Unknown machine",
      tree.root.data.product,
    ),

  getLinkedIds: (root) => [root.parentId],

  summarize(tree) {
    const shift = readShiftTree(tree);
    const { start, end, totalCount, goodCount, isClosed, stops } = shift;
    const result = isClosed
      ? calculateOee([measureShift(shift, Date.parse(end))])
      : null;
    return {
      status: getShiftState(shift),
      searchTexts: [
        tree.root.data.product ?? "",
        ...stops.flatMap(({ reason, note }) => [getReasonLabel(reason), note]),
      ],
      detail: { start, end, totalCount, goodCount, result },
    };
  },

  getSignedContent(tree) {
    const { id, parentId, data } = tree.root;
    return {
      machineId: parentId,
      start: data.start,
      end: data.end,
      plannedMin: data.plannedMin,
      product: data.product ?? "",
      idealCycleSec: data.idealCycleSec ?? null,
      totalCount: data.totalCount,
      goodCount: data.goodCount,
      stops: sortById(readShiftTree(tree).stops).map((stop) => ({ ...stop })),
      attachments: getSignedAttachments(tree, [id]),
    };
  },

  getPartLabel(tree, partId) {
    const stop = readShiftTree(tree).stops.find(({ id }) => id === partId);
    return stop ? `Stop: ${getReasonLabel(stop.reason)}` : null;
  },
};
