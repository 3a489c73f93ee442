import { readFileSync, writeFileSync } from "node:fs";

import openapiTS, { astToString, type OpenAPI3 } from "openapi-typescript";

// Record data accepts unknown fields at run time. An index signature would also
// let a misspelled field pass the type check, so it is left out of the types.
function omitOpenEndedProperties(this: object, key: string, value: unknown) {
  return key === "additionalProperties" && "properties" in this
    ? undefined
    : value;
}

async function main() {
  const document = JSON.parse(
    readFileSync("server/openapi.json", "utf8"),
    omitOpenEndedProperties,
  ) as OpenAPI3;
  const header =
    "// Generated from server/openapi.json by npm run generate:api.\n\n";
  writeFileSync(
    "types/api.ts",
    header + astToString(await openapiTS(document)),
  );
}

void main();
