import type { Lifecycle } from '@/platform/lifecycle';

export class FakeLifecycle implements Lifecycle {
  wakeLockCount = 0;
  private readonly listeners = new Set<() => void>();

  subscribeToForeground(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  acquireWakeLock(): () => void {
    this.wakeLockCount += 1;
    return () => {
      this.wakeLockCount -= 1;
    };
  }

  enterForeground(): void {
    [...this.listeners].forEach((listener) => listener());
  }
}
