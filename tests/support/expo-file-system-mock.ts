// The parts of expo-file-system 57 that the adapters use, with the defects of its native code.

export const disk = {
  contentsByUri: new Map<string, Uint8Array>(),
  directoryUris: new Set<string>(),
  /** While true, iOS ignores a failed `create`, and a write stores only the first byte. */
  isFull: false,
  /** While true, a `content://` source is streamed through a pipe, from which `copy` yields an empty file. */
  isProviderPipeBacked: false,
};

export function resetDisk() {
  Object.assign(disk, {
    contentsByUri: new Map(),
    directoryUris: new Set(['file:///cache/', 'file:///documents/']),
    isFull: false,
    isProviderPipeBacked: false,
  });
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export const Paths = {
  cache: 'file:///cache/',
  document: 'file:///documents/',
  join: (directoryUri, path) => directoryUri + encodeURI(path),
};

function getBaseName(uri: string) {
  return decodeURIComponent(uri).replace(/\/$/, '').split('/').at(-1);
}

export class Directory {
  static pickDirectoryAsync = jest.fn();

  constructor(public uri: string) {}

  get name() {
    return getBaseName(this.uri);
  }

  get exists() {
    return disk.directoryUris.has(this.uri);
  }

  create({ idempotent }) {
    if (this.exists && !idempotent) throw new Error('directory already exists');
    disk.directoryUris.add(this.uri);
  }

  delete() {
    if (!disk.directoryUris.delete(this.uri)) throw new Error('path does not exist');
  }

  list() {
    const isChild = (uri) => uri !== this.uri && uri.startsWith(this.uri);

    return [
      ...[...disk.directoryUris].filter(isChild).map((uri) => new Directory(uri)),
      ...[...disk.contentsByUri.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }
}

export class File {
  constructor(public uri: string) {}

  get name() {
    return getBaseName(this.uri);
  }

  get exists() {
    return disk.contentsByUri.has(this.uri);
  }

  get size() {
    return disk.contentsByUri.get(this.uri)?.length ?? null;
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/') + 1));
  }

  create({ intermediates, overwrite }) {
    if (this.exists && !overwrite) throw new Error('file already exists');
    if (intermediates) this.parentDirectory.create({ idempotent: true });
    if (!disk.isFull && this.parentDirectory.exists) disk.contentsByUri.set(this.uri, new Uint8Array());
  }

  write(bytes) {
    disk.contentsByUri.set(this.uri, disk.isFull ? bytes.slice(0, 1) : bytes);
  }

  async bytes() {
    if (!this.exists) throw new Error('file does not exist');
    return disk.contentsByUri.get(this.uri);
  }

  delete() {
    if (!disk.contentsByUri.delete(this.uri)) throw new Error('path does not exist');
  }

  async copy(destination) {
    if (destination.exists) throw new Error('destination already exists');
    if (!destination.parentDirectory.exists) throw new Error('destination does not exist');

    const isEmpty = disk.isProviderPipeBacked && this.uri.startsWith('content:');
    destination.write(isEmpty ? new Uint8Array() : await this.bytes());
  }

  async move(target) {
    // A provider assigns the ID of a new document.
    const childName = target.uri.startsWith('content:')
      ? `doc%3D${disk.contentsByUri.size}`
      : encodeURI(this.name);
    const destination = target instanceof Directory ? new File(target.uri + childName) : target;

    await this.copy(destination);
    this.delete();
    this.uri = destination.uri;
  }

  open() {
    const { uri } = this;

    return {
      offset: 0,
      readBytes(length) {
        return disk.contentsByUri.get(uri).slice(this.offset, this.offset + length);
      },
      writeBytes: (bytes) =>
        void disk.contentsByUri.set(uri, Uint8Array.of(...disk.contentsByUri.get(uri), ...bytes)),
      close: () => undefined,
    };
  }
}
