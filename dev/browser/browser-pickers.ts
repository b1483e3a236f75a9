import type { PickedFile } from '@/platform/pickers';
import { FakePickers } from '@dev/fakes/fake-pickers';

function openFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });

    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Picks through the browser's file chooser. */
export class BrowserPickers extends FakePickers {
  override async pickFile(): Promise<PickedFile | null> {
    const file = await openFileChooser();
    this.nextFile = file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;

    return super.pickFile();
  }
}
