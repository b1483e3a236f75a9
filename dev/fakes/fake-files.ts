import { concatBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import type { FileRangeReader, Files, FileWriter } from '@/platform/files';

/** A file system in memory. */
export class FakeFiles implements Files {
  readonly contentsByUri = new Map<string, Uint8Array>();
  /** While true, a write fails and leaves an empty file. */
  isStorageFull = false;
  /** Advisory and independent of `isStorageFull`, as on a phone. */
  freeBytes: number | null = 64e9;
  private containerUri = 'file:///container';
  private cacheFileCount = 0;

  getDocumentUri(relativePath: string): string {
    return `${this.containerUri}/documents/${relativePath}`;
  }

  getCacheUri(relativePath: string): string {
    return `${this.containerUri}/cache/${relativePath}`;
  }

  getImageSource(relativePath: string): { uri: string } {
    return { uri: this.getDocumentUri(relativePath) };
  }

  async getByteSize(uri: string): Promise<number | null> {
    return this.contentsByUri.get(uri)?.length ?? null;
  }

  async getFreeBytes(): Promise<number | null> {
    return this.freeBytes;
  }

  async readBytes(uri: string): Promise<Uint8Array> {
    const bytes = this.contentsByUri.get(uri);
    if (!bytes) throw new Error(`file ${uri} does not exist`);

    return bytes;
  }

  async readBase64(uri: string): Promise<string> {
    return base64.encode(await this.readBytes(uri));
  }

  async readText(uri: string): Promise<string> {
    return new TextDecoder().decode(await this.readBytes(uri));
  }

  async writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
    await this.setContent(uri, this.isStorageFull ? new Uint8Array() : new Uint8Array(bytes));
    this.assertStorageAvailable(uri);
  }

  /** Writes `bytes` under a new name in the cache directory, as the native libraries do. */
  async writeCacheFile(extension: string, bytes: Uint8Array): Promise<string> {
    this.cacheFileCount += 1;
    const uri = this.getCacheUri(`library/${this.cacheFileCount}.${extension}`);

    this.assertStorageAvailable(uri);
    await this.writeBytes(uri, bytes);
    return uri;
  }

  async moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    if (this.contentsByUri.has(destinationUri))
      throw new Error(`destinationUri ${destinationUri} already exists`);

    await this.setContent(destinationUri, await this.readBytes(sourceUri));
    await this.setContent(sourceUri, null);
  }

  deleteFile(uri: string): Promise<void> {
    return this.setContent(uri, null);
  }

  async deleteDirectory(uri: string): Promise<void> {
    for (const fileUri of this.listFileUris(uri)) await this.setContent(fileUri, null);
  }

  listFileUris(directoryUri: string): string[] {
    const prefix = directoryUri.endsWith('/') ? directoryUri : `${directoryUri}/`;

    return [...this.contentsByUri.keys()].filter((uri) => uri.startsWith(prefix));
  }

  async openReader(uri: string): Promise<FileRangeReader> {
    const bytes = await this.readBytes(uri);

    return {
      byteSize: bytes.length,
      readRange: async (offset, length) => bytes.slice(offset, offset + length),
      close: async () => undefined,
    };
  }

  async openWriter(uri: string): Promise<FileWriter> {
    const chunks: Uint8Array[] = [];
    await this.setContent(uri, new Uint8Array());

    return {
      appendBytes: async (bytes) => {
        this.assertStorageAvailable(uri);
        chunks.push(new Uint8Array(bytes));
      },
      close: () => this.setContent(uri, concatBytes(...chunks)),
    };
  }

  /** Changes every absolute URI, as an iOS update does. */
  relocateContainer(containerUri: string): void {
    for (const [uri, bytes] of [...this.contentsByUri]) {
      this.contentsByUri.delete(uri);
      this.contentsByUri.set(uri.replace(this.containerUri, containerUri), bytes);
    }
    this.containerUri = containerUri;
  }

  /** Null `bytes` delete the file. */
  protected async setContent(uri: string, bytes: Uint8Array | null): Promise<void> {
    if (bytes) this.contentsByUri.set(uri, bytes);
    else this.contentsByUri.delete(uri);
  }

  private assertStorageAvailable(uri: string): void {
    // The native errors carry no disk-full code either.
    if (this.isStorageFull) throw new Error(`failed to write ${uri}`);
  }
}
