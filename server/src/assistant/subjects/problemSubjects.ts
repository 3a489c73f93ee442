import {
  type AnalysisScope,
  loadHistory,
  loadLinkedData,
  loadSubjects,
} from "./loadRoots";

export async function loadEightDSubjects(scope: AnalysisScope) {
  const subjects = await loadSubjects(scope, "report_8d", ({ title }) => title);
  const listEarlierReports = await loadHistory(scope, "report_8d", subjects);
  const findAnalysis = await loadLinkedData(
    scope,
    "rca",
    subjects.flatMap(({ data }) => [data.linkedRcaId, data.escapeRcaId]),
  );
  return subjects.map((subject) => ({
    ...subject,
    causeAnalysis: findAnalysis(subject.data.linkedRcaId),
    escapeAnalysis: findAnalysis(subject.data.escapeRcaId),
    earlierReports: listEarlierReports(subject),
  }));
}

export async function loadA3Subjects(scope: AnalysisScope) {
  const subjects = await loadSubjects(scope, "report_a3", ({ title }) => title);
  const findAnalysis = await loadLinkedData(
    scope,
    "rca",
    subjects.map(({ data }) => data.linkedRcaId),
  );
  return subjects.map((subject) => ({
    ...subject,
    causeAnalysis: findAnalysis(subject.data.linkedRcaId),
  }));
}

export async function loadRcaSubjects(scope: AnalysisScope) {
  const subjects = await loadSubjects(scope, "rca", ({ problem }) => problem);
  const listEarlierAnalyses = await loadHistory(scope, "rca", subjects);
  return subjects.map((subject) => ({
    ...subject,
    earlierAnalyses: listEarlierAnalyses(subject),
  }));
}

export async function loadFmeaSubjects(scope: AnalysisScope) {
  const subjects = await loadSubjects(scope, "fmea", ({ title }) => title);
  const listRows = await scope.reader.loadChildren("fmea_row", subjects);
  const listRowActions = await scope.reader.loadChildren(
    "action",
    subjects.flatMap(({ id }) => listRows(id)),
  );
  return subjects.map((subject) => {
    const rows = listRows(subject.id);
    const rowActions = rows.flatMap(({ id }) => listRowActions(id));
    return { ...subject, rows, actions: [...subject.actions, ...rowActions] };
  });
}
