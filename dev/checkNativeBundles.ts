import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

// Fails when `npm run export:native` bundled a file of the development tooling.

const BUNDLES = [
  { directory: "dist/_expo/static/js/ios", expectedSource: "app/App.tsx" },
  { directory: "dist/_expo/static/js/android", expectedSource: "app/App.tsx" },
  {
    directory: "dist/www.bundle",
    expectedSource: "services/device/spreadsheet-parser/runParseJob.ts",
  },
];
const DEVELOPMENT_SOURCE = /^\/?(dev|testing|e2e|benchmarks|server)\//;

function listBundledSources(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => {
      const sourceMap = JSON.parse(
        readFileSync(join(directory, fileName), "utf8"),
      ) as { sources: string[] };
      return sourceMap.sources.map((source) =>
        source.replace(process.cwd(), ""),
      );
    });
}

for (const { directory, expectedSource } of BUNDLES) {
  const sources = listBundledSources(directory);
  // Proves that the paths have the form that DEVELOPMENT_SOURCE expects.
  if (!sources.some((source) => source.replace(/^\//, "") === expectedSource)) {
    throw new Error(`No source map in ${directory} lists ${expectedSource}`);
  }
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The bundle in ${directory} contains ${developmentSources.join(", ")}`,
    );
  }
  console.log(
    `${directory}: ${sources.length} modules, none from the development tooling`,
  );
}
