export interface Printing {
  /**
   * Prints `html` on US Letter pages with half-inch margins, and returns the PDF's URI in the cache directory.
   * `html` must have a `</head>` tag and no `@page` rule.
   */
  printToPdf(html: string): Promise<string>;
}
