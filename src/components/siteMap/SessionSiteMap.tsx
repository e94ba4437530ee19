import type { Session } from '@/domain/records/session';

export function SessionSiteMap(_props: { session: Session }) {
  return null;
}
