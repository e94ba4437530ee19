import type { SitePoint } from '@/domain/records/sitePoint';

export function MiniMap(_props: { points: readonly SitePoint[]; size: number }) {
  return null;
}
