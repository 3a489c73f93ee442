import { getSiteDate, isJsonEqual } from "@taktwell/domain";

import { SIGNATURE_TYPE_LABELS } from "@/config/signatures";
import {
  getRecordNumber,
  getStatusConfig,
  type RootType,
} from "@/config/tools";
import type { RecordQuery } from "@/services/database/recordQuery";
import { getToolDefinition } from "@/services/tools";
import { getSignatureStatus } from "@/services/tools/getSignatureStatus";
import type { RecordTree, SiteRecord } from "@/types/records";
import { formatDate, formatDateTime } from "@/utils/dates";
import { formatSections } from "@/utils/formatSections";
import { listDescendants } from "@/utils/recordTree";

import type { ReportContext, ReportSignature } from "./pdf/types";
import type { Exportable, ExportContext } from "./types";

/** The `fieldKey` of the parentless attachment that reports show as the logo. */
export const REPORT_LOGO_FIELD_KEY = "report_logo";

/** Newest first. Two phones can each add a logo, and reports show the newest. */
export const REPORT_LOGO_QUERY: RecordQuery<"attachment"> = {
  type: "attachment",
  parentIds: [null],
  dataEquals: { fieldKey: REPORT_LOGO_FIELD_KEY },
  order: "descending",
};

async function loadLogo({
  records,
  loadAttachments,
}: ExportContext): Promise<string | null> {
  const [logo] = await loadAttachments(
    await records.listRecords({ ...REPORT_LOGO_QUERY, limit: 1 }),
  );
  return logo?.kind === "photo" ? logo.dataUri : null;
}

function toReportSignature(
  { data }: SiteRecord<"signature">,
  isVoid: boolean,
  { site, getMemberName }: ExportContext,
): ReportSignature {
  const accountName = getMemberName(data.signerId);
  return {
    typeLabel: SIGNATURE_TYPE_LABELS[data.signatureType],
    name: data.name,
    role: data.role,
    time: formatDateTime(data.signedAt, site.timezone),
    revision: data.revision,
    accountName: accountName === data.name ? null : accountName,
    scope: formatSections(data.signedSections),
    imageDataUri: data.imageUrl,
    recordHash: data.recordHash,
    isVoid,
  };
}

async function buildRecordContext(
  tree: RecordTree<RootType>,
  signedSections: string[] | null,
  context: ExportContext,
): Promise<Pick<ReportContext, "control" | "signatures">> {
  const { root } = tree;
  const definition = getToolDefinition(root.type);
  const { status } = await definition.summarize(tree, context);
  const { validSignatures, revision } = getSignatureStatus(tree, definition);
  const isReportSignature = ({ data }: SiteRecord<"signature">) =>
    isJsonEqual(data.signedSections, signedSections);
  const findSignerName = (signatureType: string) =>
    validSignatures
      .filter(isReportSignature)
      .find(({ data }) => data.signatureType === signatureType)?.data.name;

  return {
    control: {
      number: getRecordNumber(root),
      revision,
      status: getStatusConfig(root.type, status),
      date: formatDate(getSiteDate(context.nowMs, context.site.timezone)),
      preparedBy:
        findSignerName("prepared") ?? context.getMemberName(root.createdBy),
      approvedBy: findSignerName("approved") ?? null,
    },
    signatures: listDescendants(tree, "signature")
      .filter(
        (signature) => signedSections === null || isReportSignature(signature),
      )
      .map((signature) =>
        toReportSignature(
          signature,
          !validSignatures.includes(signature),
          context,
        ),
      ),
  };
}

/** Gathers what the shared report frame shows around a tool's content. */
export async function buildReportContext(
  { tree, signedSections }: Pick<Exportable, "tree" | "signedSections">,
  context: ExportContext,
): Promise<ReportContext> {
  const { site } = context;
  return {
    siteName: site.name,
    paperSize: site.paperSize,
    logoDataUri: await loadLogo(context),
    ...(tree &&
      (await buildRecordContext(tree, signedSections ?? null, context))),
  };
}
