import { html, type Markup } from "../html";
import { renderPill, renderSection } from "./parts";
import type { Orientation, ReportSignature } from "./types";

function renderSignature(signature: ReportSignature): Markup {
  const { name, imageDataUri, accountName, scope, isVoid } = signature;
  return html`<div class="unbroken signature ${isVoid && "void"}">
    <div class="signature-heading">
      <span class="label">${signature.typeLabel}</span>
      ${isVoid ? renderPill("Changed after signing", "danger") : renderPill("Valid", "success")}
    </div>
    <div class="signature-image">
      ${imageDataUri && html`<img src="${imageDataUri}" alt="Signature of ${name}" />`}
    </div>
    ${isVoid && html`<div class="void-mark">VOID</div>`}
    <p><b>${name}</b></p>
    <p>${signature.role}</p>
    <p class="muted">${signature.time} · Revision ${signature.revision}</p>
    ${scope && html`<p class="muted">Covers ${scope}</p>`}
    ${accountName && html`<p class="muted">Signed with the account of ${accountName}</p>`}
    <p class="signature-hash">SHA-256 ${signature.recordHash}</p>
  </div>`;
}

export function renderSignatures(
  signatures: ReportSignature[],
  orientation: Orientation,
): Markup {
  const columnCount = orientation === "portrait" ? 3 : 4;
  const panels = html`<div
    class="cards block"
    style="grid-template-columns: repeat(${columnCount}, minmax(0, 1fr))"
  >
    ${signatures.map(renderSignature)}
  </div>`;
  return html`<div class="unbroken">
    ${renderSection("Signatures", panels)}
  </div>`;
}
