import { render, screen } from "@testing-library/react-native";

import { App } from "@/app/App";
import type { NewRecord } from "@/types/records";
import type { Site } from "@/types/sites";

import { createFakeServices, type FakeServices } from "./createFakeServices";
import { seedLocalSite } from "./seedLocalSite";

interface LocalSiteOptions {
  services?: FakeServices;
  records?: NewRecord[];
  /** Applied after `records` are stored, so that a viewer can have some to read. */
  site?: Partial<Site>;
}

/** Starts the app on `services`. A second call with the same services is a restart. */
export function renderApp(services: FakeServices) {
  return render(<App services={services} />);
}

/** Starts the app on Home of a local-only site. */
export async function renderLocalSite({
  services = createFakeServices(),
  records,
  site,
}: LocalSiteOptions = {}) {
  const siteStore = await seedLocalSite(services, records, site);
  renderApp(services);
  await screen.findByRole("tab", { name: "Home" });
  return { services, siteStore };
}
