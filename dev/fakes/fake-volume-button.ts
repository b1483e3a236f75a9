import type { VolumeButton } from '@/platform/volume-button';

export class FakeVolumeButton implements VolumeButton {
  private listener: (() => Promise<void>) | null = null;

  subscribeToPresses(onPress: () => Promise<void>): () => void {
    this.listener = onPress;
    return () => {
      this.listener = null;
    };
  }

  async pressButton(): Promise<void> {
    await this.listener?.();
  }
}
