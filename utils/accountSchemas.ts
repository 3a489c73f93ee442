import { isValidEmail, normalizeEmail } from "@taktwell/domain";
import { string } from "yup";

export const emailSchema = string()
  .transform(normalizeEmail)
  .required("Enter an e-mail address.")
  .test(
    "email",
    "Enter an address like dana@company.com.",
    (email) => !email || isValidEmail(email),
  );

export const ownNameSchema = string().trim().required("Enter your name.");

export const siteNameSchema = string()
  .trim()
  .required("Enter the site's name.");
