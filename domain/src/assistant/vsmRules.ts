import { SEC_PER_DAY, SEC_PER_HOUR, SEC_PER_MINUTE } from "../records";
import {
  analyzeValueStream,
  compareValueStreams,
  type ValueStream,
} from "../vsm";
import {
  formatDecimal,
  formatQuantity,
  formatRatio,
  quoteText,
  reportInsufficientData,
} from "./findingText";
import type { AssistantSubject, FindingRules, RuleResult } from "./types";

const HIGH_INVENTORY_DAYS = 3;

export interface VsmSubject extends AssistantSubject {
  data: ValueStream;
  /** The pair that this map belongs to, as either state. */
  states?: { current: ValueStream; future: ValueStream };
}

function formatDuration(durationSec: number): string {
  if (durationSec >= 2 * SEC_PER_DAY)
    return formatQuantity(durationSec / SEC_PER_DAY, "day");
  if (durationSec >= 2 * SEC_PER_HOUR)
    return `${formatDecimal(durationSec / SEC_PER_HOUR)} h`;
  return durationSec >= 2 * SEC_PER_MINUTE
    ? `${formatDecimal(durationSec / SEC_PER_MINUTE)} min`
    : `${formatDecimal(durationSec)} s`;
}

function findLongestWait({ data }: VsmSubject): RuleResult {
  const { steps, totals } = analyzeValueStream(data);
  const [step] = [...steps].sort((left, right) => right.waitSec - left.waitSec);
  if (!step) return reportInsufficientData("The map has no steps yet.");
  if (step.waitSec === 0) return [];
  return {
    rule: "vsm_longest_wait",
    severity: "medium",
    text: `The longest wait is ${formatDuration(step.waitSec)} before ${quoteText(step.name)}: ${formatRatio(step.waitSec / totals.leadTimeSec)} of a lead time of ${formatDuration(totals.leadTimeSec)}.`,
    nextStep: `Cut the queue before ${quoteText(step.name)} with smaller batches or a pull signal.`,
    partId: step.id,
  };
}

function findLongestWasteStep({ data }: VsmSubject): RuleResult {
  const [step] = data.steps
    .filter(({ valueAdding, cycleSec }) => !valueAdding && cycleSec > 0)
    .sort((left, right) => right.cycleSec - left.cycleSec);
  if (!step) return [];
  return {
    rule: "vsm_waste_step",
    severity: "info",
    text: `${quoteText(step.name)} takes ${formatDuration(step.cycleSec)} and adds no value.`,
    nextStep: `See whether ${quoteText(step.name)} can be dropped or merged with another step.`,
    partId: step.id,
  };
}

function compareStates({ states }: VsmSubject): RuleResult {
  const comparison =
    states && compareValueStreams(states.current, states.future);
  if (!comparison || comparison.leadTimeChangeRatio === null) {
    return reportInsufficientData(
      "A trend needs a current state with times, and a future state.",
    );
  }
  const { current, future, leadTimeChangeRatio } = comparison;
  const text = `The future state takes the lead time from ${formatDuration(current.leadTimeSec)} to ${formatDuration(future.leadTimeSec)}`;
  return leadTimeChangeRatio < 0
    ? {
        rule: "vsm_future_faster",
        severity: "info",
        text: `${text}, ${formatRatio(-leadTimeChangeRatio)} shorter.`,
        nextStep: "Start a Kaizen project for each change in the future state.",
      }
    : {
        rule: "vsm_future_not_faster",
        severity: "medium",
        text: `${text}, which is no shorter.`,
        nextStep: "Rework the future state, starting with its longest wait.",
      };
}

function findBottlenecks({ data }: VsmSubject): RuleResult {
  const {
    steps,
    totals: { taktSec },
  } = analyzeValueStream(data);
  if (taktSec === null) {
    return reportInsufficientData(
      "Without a daily demand and a working time there is no takt to check the steps against.",
    );
  }
  return steps
    .filter(({ isSlowerThanTakt }) => isSlowerThanTakt)
    .map(({ id, name, cycleSec }) => ({
      rule: "vsm_slower_than_takt",
      severity: "high",
      text: `${quoteText(name)} takes ${formatDuration(cycleSec)} against a takt of ${formatDuration(taktSec)}.`,
      nextStep: `Rebalance ${quoteText(name)} or add capacity, so that it meets demand.`,
      partId: id,
    }));
}

function findHighInventory({ data }: VsmSubject): RuleResult {
  return analyzeValueStream(data)
    .steps.filter(
      ({ inventoryDays }) => (inventoryDays ?? 0) >= HIGH_INVENTORY_DAYS,
    )
    .map(({ id, name, inventory, inventoryDays }) => ({
      rule: "vsm_high_inventory",
      severity: "medium",
      text: `The queue before ${quoteText(name)} holds ${formatQuantity(inventory, "part")}, or ${formatQuantity(inventoryDays ?? 0, "day")} of demand. A defect could hide there that long.`,
      nextStep: `Set a maximum for the stock before ${quoteText(name)}.`,
      partId: id,
    }));
}

export const VSM_FINDING_RULES: FindingRules<VsmSubject> = {
  suggestions: [findLongestWait, findLongestWasteStep],
  trend: [compareStates],
  risk: [findBottlenecks, findHighInventory],
};
