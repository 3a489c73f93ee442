import { writeFileSync } from "node:fs";

import { createOpenApiDocument } from "./createOpenApiDocument";

writeFileSync(
  "openapi.json",
  `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`,
);
