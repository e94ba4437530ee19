import { getSite, getSiteLabel } from '@/domain/map/sites';
import type { TreatedPoint } from '@/domain/map/treatedPoints';

export function describeAge(ageDays: number): string {
  if (ageDays < 0) return 'tomorrow';
  if (ageDays === 0) return 'today';
  return ageDays === 1 ? 'yesterday' : `${ageDays} days ago`;
}

export function describeLeastRecentSite({ point, ageDays }: TreatedPoint): string {
  const age = ageDays > 1 ? `${ageDays} days` : describeAge(ageDays);
  return `Least recent site: ${getSiteLabel(getSite(point)).toLowerCase()}, ${age}`;
}
