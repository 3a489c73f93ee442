import { renderSection } from "./parts";
import { type Content, html, type Markup } from "../html";

/** `dataUri` is null for a photo that is not on this phone. */
export type ReportAttachment =
  | { kind: "photo"; caption: string; dataUri: string | null }
  | { kind: "pdf"; fileName: string };

function renderPhoto(caption: string, dataUri: string | null): Markup {
  const image = dataUri
    ? html`<img class="photo-frame" src="${dataUri}" alt="${caption}" />`
    : html`<div class="photo-frame photo-missing muted">
        Photo missing: not on this phone yet
      </div>`;
  return html`<figure class="unbroken">
    ${image}
    <figcaption>${caption}</figcaption>
  </figure>`;
}

/** Renders nothing when there are no attachments. */
export function renderPhotoGrid(
  attachments: ReportAttachment[],
  columnCount = 3,
): Markup {
  const photos = attachments.filter(
    (attachment) => attachment.kind === "photo",
  );
  const documents = attachments.filter(
    (attachment) => attachment.kind === "pdf",
  );

  const grid = html`<div
    class="cards block"
    style="grid-template-columns: repeat(${columnCount}, minmax(0, 1fr))"
  >
    ${photos.map(({ caption, dataUri }) => renderPhoto(caption, dataUri))}
  </div>`;
  const documentLines = documents.map(
    ({ fileName }) =>
      html`<p class="block">
        <span class="label">Attached PDF</span> ${fileName}
      </p>`,
  );
  return html`${photos.length > 0 && grid}${documentLines}`;
}

/** Renders nothing when there are no attachments. */
export function renderPhotosSection(
  attachments: ReportAttachment[],
  columnCount?: number,
): Content {
  return (
    attachments.length > 0 &&
    renderSection("Photos", renderPhotoGrid(attachments, columnCount))
  );
}
