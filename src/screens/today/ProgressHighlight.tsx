import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { HighlightCard } from '@/components/ui/HighlightCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { toLocalDate } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import type { AgendaEntry, Checklist, DayProgress } from '@/store/agendaSelectors';
import type { Formatter } from '@/strings/createFormatter';
import { useTheme } from '@/theme/ThemeProvider';
import { SPACING } from '@/theme/tokens';

import { describeTiming } from './agendaText';

const RING_SIZE = 64;
const RING_STROKE_WIDTH = 5;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface ProgressHighlightProps {
  progress: DayProgress;
  /** The first open entry of today, or of yesterday on a day without items. */
  nextEntry: AgendaEntry | undefined;
  /** The first checklist after today. */
  upcoming: Checklist | undefined;
}

/** The highlight card of a day with no dose left to draw. */
export function ProgressHighlight(props: ProgressHighlightProps) {
  const { overline, title, message } = describeDay(props, useNow(), useFormatter());
  return (
    <HighlightCard style={styles.card}>
      <View style={styles.labels}>
        <Text variant="overline" color="onAccentContainer">
          {overline}
        </Text>
        <Text variant="cardTitle">{title}</Text>
        {message ? <Text variant="caption">{message}</Text> : null}
      </View>
      {props.progress.itemCount > 0 && <ProgressRing progress={props.progress} />}
    </HighlightCard>
  );
}

function describeDay(
  { progress, nextEntry, upcoming }: ProgressHighlightProps,
  now: Timestamp,
  formatter: Formatter,
): { overline: string; title: string; message?: string } {
  if (nextEntry) {
    const remainingCount = progress.itemCount - progress.loggedCount;
    return {
      overline: describeTiming(nextEntry, now, formatter),
      title:
        remainingCount > 0
          ? `${formatter.formatCount(remainingCount, 'step')} left`
          : 'From yesterday',
      message: `Next: ${nextEntry.item.title}`,
    };
  }
  const today = toLocalDate(now);
  return {
    overline: 'Today',
    title: progress.itemCount > 0 ? 'All done' : 'Nothing due',
    message:
      upcoming && `Next: ${upcoming.title}, ${formatter.formatRelativeDay(upcoming.date, today)}`,
  };
}

function ProgressRing({ progress: { loggedCount, itemCount } }: { progress: DayProgress }) {
  const { colors } = useTheme();
  const center = RING_SIZE / 2;
  const circle = { cx: center, cy: center, r: RING_RADIUS, strokeWidth: RING_STROKE_WIDTH };
  return (
    <View
      accessible
      role="img"
      aria-label={`${loggedCount} of ${itemCount} logged`}
      style={styles.ring}
    >
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...circle} fill="none" stroke={colors.diagramDetail} strokeOpacity={0.6} />
        {loggedCount > 0 && (
          <Circle
            {...circle}
            fill="none"
            stroke={colors.onAccentContainer}
            strokeLinecap="round"
            strokeDasharray={[(RING_LENGTH * loggedCount) / itemCount, RING_LENGTH]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {loggedCount === itemCount ? (
        <Icon name="checkmark" size={26} />
      ) : (
        <Text variant="label" tabular maxFontSizeMultiplier={1.2}>
          {`${loggedCount}/${itemCount}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1, gap: 5 },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
});
