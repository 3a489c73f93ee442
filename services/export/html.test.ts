import { html } from "./html";

it("escapes text", () => {
  expect(html`${"<script>a & 'b'</script>"}`.source).toBe(
    "&lt;script&gt;a &amp; &#39;b&#39;&lt;/script&gt;",
  );
});

it("keeps a value inside its attribute", () => {
  expect(html`<b title="${'" hidden="'}"></b>`.source).toBe(
    '<b title="&quot; hidden=&quot;"></b>',
  );
});

it("does not escape nested markup twice", () => {
  expect(html`${[html`<b>${"&"}</b>`, "<"]}`.source).toBe("<b>&amp;</b>&lt;");
});

it("renders zero, but not null, undefined or false", () => {
  expect(html`${[0, null, undefined, false]}`.source).toBe("0");
});

it("keeps the line breaks of values and none of the template's", () => {
  const markup = html`<p>${"一\n二"}</p>
    <hr />`;

  expect(markup.source).toBe("<p>一\n二</p> <hr />");
});
