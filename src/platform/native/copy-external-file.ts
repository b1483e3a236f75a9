import { File } from 'expo-file-system';

const MAX_IN_MEMORY_BYTES = 100e6;

/** Copies a file of another app or provider into app storage. After a failure no copy remains. */
export async function copyExternalFile(sourceUri: string, destinationUri: string): Promise<void> {
  const source = new File(sourceUri);
  const destination = new File(destinationUri);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });

  try {
    await source.copy(destination);

    // From an Android provider that streams through a pipe, `copy` yields an empty file; `bytes` reads the stream.
    if (destination.size === 0 && source.size <= MAX_IN_MEMORY_BYTES) destination.write(await source.bytes());
    if (destination.size < source.size) {
      throw new Error(`copied ${destination.size} of ${source.size} bytes from ${sourceUri}`);
    }
  } catch (error) {
    if (destination.exists) destination.delete();
    throw error;
  }
}
