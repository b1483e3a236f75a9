import { del, entries, set } from 'idb-keyval';

import { FakeFiles } from '@dev/fakes/fake-files';

/** `FakeFiles` that survive a reload, in IndexedDB. */
export class BrowserFiles extends FakeFiles {
  private readonly objectUrlsByUri = new Map<string, string>();

  static async loadFiles(): Promise<BrowserFiles> {
    const files = new BrowserFiles();
    for (const [uri, bytes] of await entries<string, Uint8Array>()) files.contentsByUri.set(uri, bytes);

    return files;
  }

  override getImageSource(relativePath: string): { uri: string } {
    const uri = this.getDocumentUri(relativePath);
    const bytes = this.contentsByUri.get(uri);

    if (bytes && !this.objectUrlsByUri.has(uri)) {
      const type = uri.endsWith('.svg') ? 'image/svg+xml' : '';
      this.objectUrlsByUri.set(uri, URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type })));
    }

    return { uri: this.objectUrlsByUri.get(uri) ?? uri };
  }

  protected override async setContent(uri: string, bytes: Uint8Array | null): Promise<void> {
    this.objectUrlsByUri.delete(uri);
    await super.setContent(uri, bytes);
    await (bytes ? set(uri, bytes) : del(uri));
  }
}
