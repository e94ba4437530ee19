import type { SitePoint } from '@/domain/records/sitePoint';

export function SitePreview(_props: { point: SitePoint; width?: number; height?: number }) {
  return null;
}
