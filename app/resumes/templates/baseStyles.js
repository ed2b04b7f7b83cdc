// These rules keep the PDF's text extractable, in order, by applicant tracking systems. A template
// must not add ligatures, positioned or floated text, or letter spacing above 0.1em.
export const BASE_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { font-variant-ligatures: none; font-synthesis: none; overflow-wrap: anywhere; }
h1, h2, h3 { font: inherit; }
a { color: inherit; text-decoration: none; }
b { font-weight: 600; }
article, li, .opening, .row { break-inside: avoid; }
article.continued, .continued li { break-inside: auto; }
article.continued { break-before: avoid; }
h1 span { display: inline-block; }
.summary { white-space: pre-line; }
.row { display: flex; justify-content: space-between; align-items: baseline; column-gap: 16px; }
.note { flex: none; max-width: 45%; text-align: right; }
.bullets { padding-left: 15px; list-style-type: '•  '; }
`;

export const SANS_SERIF = 'Inter, Helvetica, Arial, sans-serif';
export const SERIF = '"Source Serif 4", Georgia, serif';
