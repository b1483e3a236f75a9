import { useAutoSync } from '@/hooks/use-auto-sync';

export function AutoSync(): null {
  useAutoSync();

  return null;
}
