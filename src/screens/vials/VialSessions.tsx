import { useState } from 'react';

import { SessionRow } from '@/components/SessionRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useRecords } from '@/hooks/useRecords';
import { selectVialSessions } from '@/store/vialSelectors';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

export function VialSessions({ vialId }: { vialId: string }) {
  const sessions = useRecords((tables) => selectVialSessions(tables, vialId));
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = sessions.length - rowCount;
  return (
    <Section
      title="Sessions"
      footnote={
        sessions.length === 0 ? 'Doses that you log from this vial appear here.' : undefined
      }
    >
      <RowGroup>
        {sessions
          .slice(-rowCount)
          .reverse()
          .map((session) => (
            <SessionRow key={session.id} session={session} showsDate />
          ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label={`Show ${Math.min(hiddenCount, PAGE_SIZE)} earlier`}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
