import type { Formatter } from './createFormatter';

/** Decimal units, as the iOS and Android file managers use. */
export function formatFileSize(byteCount: number, { formatRounded }: Formatter): string {
  if (byteCount >= 1e9) return `${formatRounded(byteCount / 1e9, 1)} GB`;
  if (byteCount >= 1e6) return `${formatRounded(byteCount / 1e6, 1)} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}
