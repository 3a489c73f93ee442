import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

// Fails when `npm run export:native` bundled a file of the development tooling.

const PLATFORMS = ["ios", "android"];
const DEVELOPMENT_SOURCE = /^\/?(dev|testing|e2e|benchmarks|server)\//;

function listBundledSources(platform: string): string[] {
  const directory = join("dist/_expo/static/js", platform);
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

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  // Proves that the paths have the form that DEVELOPMENT_SOURCE expects.
  if (!sources.some((source) => /^\/?app\/App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list app/App.tsx`);
  }
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(", ")}`,
    );
  }
  console.log(
    `${platform}: ${sources.length} modules, none from the development tooling`,
  );
}
