import { SessionRow } from '@/components/SessionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { Session } from '@/domain/records/session';

export function LoggedSection({ sessions }: { sessions: readonly Session[] }) {
  if (sessions.length === 0) return null;
  return (
    <Section title="Logged">
      <RowGroup>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} showsStatus />
        ))}
      </RowGroup>
    </Section>
  );
}
