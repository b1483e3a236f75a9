/** `12 KB`, `480 MB` or `6.1 GB`, in the decimal units that both operating systems show. */
export function formatBytes(byteCount: number): string {
  if (byteCount >= 999.5e6) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 999.5e3) return `${Math.round(byteCount / 1e6)} MB`;

  return `${Math.max(1, Math.round(byteCount / 1e3))} KB`;
}
