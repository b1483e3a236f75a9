import type { Printing } from '@/platform/printing';

import type { FakeFiles } from './fake-files';

/** The "PDF" that this fake writes holds the HTML unchanged. */
export class FakePrinting implements Printing {
  readonly printedHtml: string[] = [];

  constructor(private readonly files: FakeFiles) {}

  printToPdf(html: string): Promise<string> {
    this.printedHtml.push(html);

    return this.files.writeCacheFile('pdf', new TextEncoder().encode(html));
  }
}
