import type { VolumeButton } from '@/platform/volume-button';

export class FakeVolumeButton implements VolumeButton {
  private listener: (() => Promise<void>) | null = null;
  private isPressPending = false;

  get isSubscribed(): boolean {
    return this.listener !== null;
  }

  subscribeToPresses(onPress: () => Promise<void>): () => void {
    this.listener = onPress;
    // As on Android, removing any subscription ends them all.
    return () => {
      this.listener = null;
    };
  }

  async pressButton(): Promise<void> {
    if (this.isPressPending) return;

    this.isPressPending = true;
    try {
      await this.listener?.();
    } finally {
      this.isPressPending = false;
    }
  }
}
