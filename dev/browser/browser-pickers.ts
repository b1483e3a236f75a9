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

/** Picks through the browser's file chooser, unless a script has set `nextFile`. */
export class BrowserPickers extends FakePickers {
  override async pickFile(): Promise<PickedFile | null> {
    const file = this.nextFile ? undefined : await openFileChooser();
    if (file) this.nextFile = { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };

    const pickedFile = await super.pickFile();
    this.nextFile = null;
    return pickedFile;
  }
}
