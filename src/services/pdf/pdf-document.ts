import { type Html, html, type HtmlValue, trustMarkup } from './html';
import type { PdfBranding } from './pdf-branding';
import { PDF_STYLES } from './pdf-styles';

export interface PdfDocument {
  branding: PdfBranding;
  /** Such as `Invoice 1042`. */
  title: string;
  /** Lines below the title, such as the date. */
  details: readonly string[];
  body: HtmlValue;
  /** A short last block, which stays on one page with the made-with line. */
  closing?: HtmlValue;
  /** Constant CSS to add to `PDF_STYLES`. It can use `var(--accent)` and `var(--accent-text)`. */
  styles?: string;
}

function renderLetterhead({ branding, title, details }: PdfDocument): Html {
  return html`
    <header class="letterhead">
      ${branding.logoDataUri && html`<img class="logo" alt="Logo" src="${branding.logoDataUri}" />`}
      <div class="business">
        <p class="business-name">${branding.businessName}</p>
        ${branding.contactLines.map((line) => html`<p class="muted small">${line}</p>`)}
      </div>
      <div class="document-title">
        <h1>${title}</h1>
        ${details.map((line) => html`<p class="muted">${line}</p>`)}
      </div>
    </header>
  `;
}

/** Returns the complete HTML page that `printPdf` takes. */
export function renderPdfDocument(pdfDocument: PdfDocument): string {
  const { branding, title, body, closing, styles = '' } = pdfDocument;
  const colorVariables = `--accent: ${branding.accentColor}; --accent-text: ${branding.accentTextColor}`;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${trustMarkup(`<style>${PDF_STYLES}${styles}</style>`)}
      </head>
      <body style="${colorVariables}">
        ${renderLetterhead(pdfDocument)} ${body}
        <div class="keep-together">
          ${closing} ${branding.hasMadeWithLine && html`<footer>Made with Curbshine</footer>`}
        </div>
      </body>
    </html>`.markup;
}
