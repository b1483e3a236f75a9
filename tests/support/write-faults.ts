import type { NodePlatform } from '@dev/node/create-node-platform';

const WRITE_STATEMENT = /^(insert|update|delete|commit)/i;

/**
 * Fails the write with `faultIndex` among all writes to files and the database.
 * In the mode `crash` every later write fails too, so that no cleanup takes effect.
 */
export function injectWriteFault({ files, sql }: NodePlatform, faultIndex: number, mode: 'error' | 'crash') {
  let writeCount = 0;

  function countWrite() {
    writeCount += 1;
    const isFault = mode === 'crash' ? writeCount > faultIndex : writeCount === faultIndex + 1;
    if (isFault) throw new Error(`injected fault at write ${faultIndex}`);
  }

  function wrapWrite(write) {
    return async (...parameters) => {
      countWrite();
      return write(...parameters);
    };
  }

  const openWriter = wrapWrite(files.openWriter.bind(files));
  const faultyMethods = {
    writeBytes: wrapWrite(files.writeBytes.bind(files)),
    moveFile: wrapWrite(files.moveFile.bind(files)),
    deleteFile: wrapWrite(files.deleteFile.bind(files)),
    deleteDirectory: wrapWrite(files.deleteDirectory.bind(files)),
    async openWriter(uri: string) {
      const writer = await openWriter(uri);
      return { appendBytes: wrapWrite(writer.appendBytes), close: wrapWrite(writer.close) };
    },
  };

  Object.assign(files, faultyMethods);
  sql.onStatement = (sqlText) => WRITE_STATEMENT.test(sqlText) && countWrite();

  /** Removes the fault, and returns whether it occurred. */
  return function removeFault() {
    for (const name of Object.keys(faultyMethods)) delete files[name];
    sql.onStatement = null;

    return writeCount > faultIndex;
  };
}

/** Calls `runAttempt` with 0, 1, 2, … until it returns false. Returns the number of faults that occurred. */
export async function repeatForEachWrite(runAttempt: (faultIndex: number) => Promise<boolean>) {
  let faultIndex = 0;
  while (await runAttempt(faultIndex)) faultIndex += 1;

  return faultIndex;
}
