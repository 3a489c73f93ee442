import { act, screen } from "@testing-library/react-native";

import { addPhoto } from "@/testing/addPhoto";
import {
  createFakeServices,
  type FakeServices,
} from "@/testing/createFakeServices";
import { exportReportHtml } from "@/testing/exportActions";
import { FAKE_SIGNATURE_IMAGE } from "@/testing/fakes/fakeComponents";
import { openFmea } from "@/testing/fmeaActions";
import { buildFmeaRecords, FMEA_ID, FMEA_ROW_ID } from "@/testing/fmeaRecords";
import { renderApp } from "@/testing/renderApp";
import { renderSharedSite } from "@/testing/renderSharedSite";
import { seedLocalSite } from "@/testing/seedLocalSite";
import { signRecord } from "@/testing/signRecord";
import type { NewRecord } from "@/types/records";

const PHOTO_COUNT = 20;
const RECORDS = buildFmeaRecords({ failureMode: "" });

async function exportPdf(services: FakeServices): Promise<string> {
  await openFmea();
  await screen.findByText("Unnamed failure mode");
  return exportReportHtml(services);
}

it("embeds every image of a signed report with 20 photos, offline", async () => {
  const services = createFakeServices();
  const siteStore = await seedLocalSite(services, RECORDS);
  for (let index = 0; index < PHOTO_COUNT; index += 1) {
    await addPhoto(services, siteStore, FMEA_ROW_ID);
  }
  await signRecord(services, siteStore, FMEA_ID);
  renderApp(services);

  const html = await exportPdf(services);

  const sources = [...html.matchAll(/src="([^"]*)"/g)].map(
    ([, source]) => source,
  );
  const photoSources = sources.filter((source) =>
    source?.startsWith("data:image/jpeg;base64,"),
  );
  expect(new Set(photoSources).size).toBe(PHOTO_COUNT);
  expect(sources).toEqual([...photoSources, FAKE_SIGNATURE_IMAGE]);
});

it("names a photo as missing in a viewer's offline report", async () => {
  const photo: NewRecord = {
    type: "attachment",
    parentId: FMEA_ROW_ID,
    data: {
      mimeType: "image/jpeg",
      contentHash: "a".repeat(64),
      byteCount: 1,
      caption: "Worn reamer",
    },
  };
  const { services, setOnline } = await renderSharedSite({
    role: "viewer",
    records: [...RECORDS, photo],
  });
  await act(async () => setOnline(false));

  const html = await exportPdf(services);

  expect(html).toMatch(/Photo missing[^]*Worn reamer/);
});
