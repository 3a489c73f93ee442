import { string } from "yup";

import { getNumberError, type NumberRules } from "./numbers";

/** Validates the text of a `FormNumberField`. Add `.required(message)` to refuse a blank. */
export function createNumberSchema(rules: NumberRules = {}) {
  return string()
    .trim()
    .defined()
    .test("number", (text, context) => {
      const message = getNumberError(text, rules);
      return message ? context.createError({ message }) : true;
    });
}
