import {
  A3_FINDING_RULES,
  calculateFindings,
  EIGHT_D_FINDING_RULES,
  type Finding,
  type FindingRules,
  FIVE_S_FINDING_RULES,
  FMEA_FINDING_RULES,
  KAIZEN_FINDING_RULES,
  LOTO_FINDING_RULES,
  MSA_FINDING_RULES,
  OEE_FINDING_RULES,
  RCA_FINDING_RULES,
  SPC_FINDING_RULES,
  VSM_FINDING_RULES,
} from "@taktwell/domain";
import { eq } from "drizzle-orm";

import { requireRow } from "../database/requireRow";
import { sites } from "../database/tables/sites";
import type { Dependencies } from "../dependencies";
import { createSiteReader } from "./createSiteReader";
import type { AssistantRequest } from "./requestSchemas";
import {
  loadFiveSSubjects,
  loadKaizenSubjects,
  loadVsmSubjects,
} from "./subjects/improvementSubjects";
import type { AnalysisScope, LoadedSubject } from "./subjects/loadRoots";
import { loadLotoSubjects } from "./subjects/lotoSubjects";
import {
  loadMsaSubjects,
  loadSpcSubjects,
} from "./subjects/measurementSubjects";
import { loadOeeSubjects } from "./subjects/oeeSubjects";
import {
  loadA3Subjects,
  loadEightDSubjects,
  loadFmeaSubjects,
  loadRcaSubjects,
} from "./subjects/problemSubjects";

interface Analysis {
  subjects: LoadedSubject[];
  findings: Finding[];
}

function analyzeScope(scope: AnalysisScope): Promise<Analysis> {
  async function applyRules<Subject extends LoadedSubject>(
    loadSubjects: (scope: AnalysisScope) => Promise<Subject[]>,
    rules: FindingRules<NoInfer<Subject>>,
  ): Promise<Analysis> {
    const subjects = await loadSubjects(scope);
    return {
      subjects,
      findings: calculateFindings(rules, scope.kind, subjects, scope.context),
    };
  }

  switch (scope.recordType) {
    case "report_8d":
      return applyRules(loadEightDSubjects, EIGHT_D_FINDING_RULES);
    case "report_a3":
      return applyRules(loadA3Subjects, A3_FINDING_RULES);
    case "rca":
      return applyRules(loadRcaSubjects, RCA_FINDING_RULES);
    case "fmea":
      return applyRules(loadFmeaSubjects, FMEA_FINDING_RULES);
    case "characteristic":
      return applyRules(loadSpcSubjects, SPC_FINDING_RULES);
    case "msa_study":
      return applyRules(loadMsaSubjects, MSA_FINDING_RULES);
    case "machine":
    case "shift_log":
      return applyRules(loadOeeSubjects, OEE_FINDING_RULES);
    case "loto_procedure":
    case "loto_run":
      return applyRules(loadLotoSubjects, LOTO_FINDING_RULES);
    case "audit_5s":
      return applyRules(loadFiveSSubjects, FIVE_S_FINDING_RULES);
    case "vsm":
      return applyRules(loadVsmSubjects, VSM_FINDING_RULES);
    case "kaizen":
      return applyRules(loadKaizenSubjects, KAIZEN_FINDING_RULES);
  }
}

/** The transaction is read-only, so the assistant cannot change or sign a record. */
export function analyzeRequest(
  { database, clock }: Dependencies,
  request: AssistantRequest,
): Promise<Analysis> {
  return database.transaction(
    async (transaction) => {
      const site = requireRow(
        await transaction
          .select()
          .from(sites)
          .where(eq(sites.id, request.siteId)),
      );
      return analyzeScope({
        ...request,
        reader: createSiteReader(transaction, site.id),
        context: {
          nowMs: clock.getTime().getTime(),
          timeZone: site.timezone,
          rpnThreshold: site.rpnThreshold,
        },
      });
    },
    { accessMode: "read only", isolationLevel: "repeatable read" },
  );
}
