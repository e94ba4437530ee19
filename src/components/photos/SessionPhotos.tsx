import type { Session } from '@/domain/records/session';

export function SessionPhotos(_props: { session: Session }) {
  return null;
}
