import { useSyncExternalStore } from 'react';

import { Section } from '@/components/ui/Section';
import { DAY_MS, HOUR_MS, toLocalDate, toTimeOfDay } from '@/domain/localDate';

import { ActionControls, type SectionProps } from '../PanelControls';

export function ClockSection({ fakes: { clock, appLifecycle } }: SectionProps) {
  const time = useSyncExternalStore(
    clock.subscribe,
    () => `${toLocalDate(clock.getNow())} ${toTimeOfDay(clock.getNow())}`,
  );
  return (
    <Section title="Clock" footnote={time}>
      <ActionControls
        actions={{
          '+1 hour': () => clock.advance(HOUR_MS),
          '+1 day': () => clock.advance(DAY_MS),
          '+7 days': () => clock.advance(7 * DAY_MS),
          '+30 days': () => clock.advance(30 * DAY_MS),
          'Real time': () => clock.setNow(Date.now()),
          'Background and resume': () => {
            appLifecycle.setState('background');
            appLifecycle.setState('active');
          },
        }}
      />
    </Section>
  );
}
