// These rules keep the PDF's text extractable, in order, by applicant tracking systems. A template
// must not add ligatures, positioned or floated text, or letter spacing above 0.1em.
// The `font` shorthand resets ligatures, hence `!important`.
// Spaced capitals also need `font-kerning: none`, or a wide pair extracts as a space.
export const BASE_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; font-variant-ligatures: none !important; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { font-synthesis: none; overflow-wrap: anywhere; text-align: left; }
h1, h3, p, li { unicode-bidi: plaintext; }
h1, h2, h3 { font: inherit; }
h2 { font-kerning: none; }
a { color: inherit; text-decoration: none; }
b { font-weight: 600; }
article, li, .opening, .row { break-inside: avoid; }
article.continued, li.long { break-inside: auto; }
article.continued { break-before: avoid; }
.word, .contact-line > * { display: inline-block; }
.split { display: flex; justify-content: space-between; align-items: flex-end; column-gap: 24px; }
.split .contact { flex: none; text-align: right; }
.summary { white-space: pre-line; }
.row { display: flex; justify-content: space-between; align-items: baseline; column-gap: 16px; }
.note { flex: none; max-width: 45%; text-align: right; }
aside .row { flex-wrap: wrap; column-gap: 8px; }
aside .note { max-width: 100%; text-align: left; }
.bullets { padding-left: 15px; list-style-type: '•  '; }
`;

export const SANS_SERIF = 'Inter, Helvetica, Arial, sans-serif';
export const SERIF = '"Source Serif 4", Georgia, serif';
