export const PAGE_STYLE = `
@page {
  margin: 18mm 18mm 20mm;
  font: 8pt system-ui, sans-serif;
  color: #5b6b80;
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); }
}
body { margin: 0; font: 10pt/1.5 system-ui, 'Segoe UI', 'Noto Sans', 'Noto Sans Arabic', sans-serif; color: #0f172a; overflow-wrap: anywhere; }
@media screen { body { max-width: 50rem; margin: 0 auto; padding: 2.5rem 1.25rem; font-size: 11pt; } }
header { border-bottom: 2pt solid #0b4d64; padding-bottom: 0.8em; }
h1 { margin: 0.15em 0; font-size: 1.9em; line-height: 1.3; }
h2 { margin: 1.6em 0 0.35em; font-size: 1.25em; color: #0b4d64; break-after: avoid; }
p { margin: 0; }
a { color: #0b4d64; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { border-top: 0.5pt solid #cbd5e1; }
tr:not(.long) { break-inside: avoid; }
th, td { padding: 0.45em 0; text-align: start; vertical-align: baseline; }
th { width: 10.5em; padding-right: 1em; font-weight: normal; color: #5b6b80; }
th b { color: #0f172a; }
code { font: 0.8em ui-monospace, monospace; }
.heading { break-after: avoid; }
.number { font-weight: bold; letter-spacing: 0.06em; text-transform: uppercase; color: #0b4d64; }
.quiet, del { color: #5b6b80; }
.written, bdi { white-space: pre-wrap; }
.written { unicode-bidi: plaintext; }
`;
