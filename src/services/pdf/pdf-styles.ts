/**
 * The style sheet of every PDF. Printing does not wait for web fonts, so it uses system fonts.
 * Page-break rules are set on block elements only, where iOS is known to honor them.
 */
export const PDF_STYLES = `
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; }
body {
  color: #262626;
  font: 10pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  overflow-wrap: anywhere;
}
h1 { color: var(--accent-text); font-size: 19pt; line-height: 1.15; margin-bottom: 4pt; }
h2 {
  border-bottom: 0.75pt solid #d4d4d4;
  color: var(--accent-text);
  font-size: 11.5pt;
  margin-bottom: 8pt;
  padding-bottom: 3pt;
}
section { margin-top: 16pt; }

.keep-together { break-inside: avoid; page-break-inside: avoid; }
.columns { display: flex; gap: 18pt; }
.columns > * { flex: 1; min-width: 0; }
.label { color: #595959; font-size: 8pt; font-weight: 700; margin-bottom: 2pt; }
.muted { color: #595959; }
.small { font-size: 8.5pt; }
.strong { font-weight: 700; }
.accent { color: var(--accent-text); }

.letterhead { border-bottom: 3pt solid var(--accent); display: flex; gap: 12pt; padding-bottom: 10pt; }
.logo { align-self: flex-start; max-height: 56pt; max-width: 120pt; }
.business { flex: 1; min-width: 0; }
.business-name { font-size: 14pt; font-weight: 700; line-height: 1.2; margin-bottom: 3pt; }
.document-title { max-width: 45%; text-align: right; }

table { border-collapse: collapse; width: 100%; }
tr { break-inside: avoid; page-break-inside: avoid; }
th, td { border-bottom: 0.75pt solid #d4d4d4; padding: 6pt 0; text-align: left; vertical-align: top; }
th { color: #595959; font-size: 8pt; }
.amount { font-variant-numeric: tabular-nums; padding-left: 18pt; text-align: right; white-space: nowrap; }
.total td { border-bottom: 0; border-top: 1.5pt solid #262626; font-size: 12pt; font-weight: 700; }

.signature { max-width: 261pt; }
.signature-line { align-items: flex-end; border-bottom: 0.75pt solid #262626; display: flex; height: 60pt; margin-bottom: 4pt; }
.signature-line img { height: 56pt; object-fit: contain; object-position: left bottom; width: 100%; }

footer { break-before: avoid; color: #595959; font-size: 8pt; margin-top: 14pt; text-align: center; }
`;
