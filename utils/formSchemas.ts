import { MAX_PART_COUNT } from "@taktwell/domain";
import { string, type TestContext } from "yup";

import { getNumberError, type NumberRules } from "./numbers";

/** Fails a yup test with `message`, or passes it when there is none. */
export function toTestResult(
  message: string | undefined,
  context: TestContext,
) {
  return message ? context.createError({ message }) : true;
}

/** Validates the text of a `FormNumberField`. Add `.required(message)` to refuse a blank. */
export function createNumberSchema(rules: NumberRules = {}) {
  return string()
    .trim()
    .defined()
    .test("number", (text, context) =>
      toTestResult(getNumberError(text, rules), context),
    );
}

export const partCountSchema = createNumberSchema({
  min: 0,
  max: MAX_PART_COUNT,
  isInteger: true,
});
