import type { OutgoingFile, Sharing } from '@/platform/sharing';

export class FakeSharing implements Sharing {
  readonly sharedFiles: OutgoingFile[] = [];
  readonly sharedTexts: string[] = [];

  async shareFile(file: OutgoingFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
