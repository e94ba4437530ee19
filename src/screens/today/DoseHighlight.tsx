import isDeepEqual from 'fast-deep-equal';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SitePreview } from '@/components/siteMap/SitePreview';
import { Button } from '@/components/ui/Button';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useIsTextLarge, useScaledWidth } from '@/components/ui/useTextSize';
import { useFormatter } from '@/hooks/useFormatter';
import { useItemActions } from '@/hooks/useItemActions';
import { useLeastRecentSite } from '@/hooks/useLeastRecentSite';
import { useNow } from '@/hooks/useNow';
import type { AgendaEntry } from '@/store/agendaSelectors';
import { SPACING } from '@/theme/tokens';

import { describeTiming } from './agendaText';
import { ItemDose, ItemDoseWarnings } from './ItemDose';
import { ItemSheet } from './ItemSheet';
import { UnlinkedSessionBanner } from './UnlinkedSessionBanner';

const PREVIEW_WIDTH = 64;
const PREVIEW_HEIGHT = 100;
/** In a narrower window, or with large text, the dose needs the full width of the card. */
const MIN_WIDTH_FOR_PREVIEW = 360;

export const DoseHighlight = memo(function DoseHighlight({ entry }: { entry: AgendaEntry }) {
  const { item, details, status } = entry;
  const now = useNow();
  const formatter = useFormatter();
  const actions = useItemActions();
  const site = useLeastRecentSite(item.treatmentTypeId);
  const scaledWidth = useScaledWidth();
  const isTextLarge = useIsTextLarge();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const logLabel = details.sessionDefaults.dose === undefined ? 'Log session' : 'Log dose';

  return (
    <>
      <HighlightCard>
        <View style={styles.summary}>
          <View style={styles.labels}>
            <Text
              variant="overline"
              color={status === 'overdue' ? 'onWarningContainer' : 'onAccentContainer'}
            >
              {describeTiming(entry, now, formatter)}
            </Text>
            <Text role="heading" variant="cardTitle">
              {item.title}
            </Text>
            <ItemDose entry={entry} />
          </View>
          {site && scaledWidth >= MIN_WIDTH_FOR_PREVIEW && (
            <View style={styles.preview}>
              <SitePreview point={site.point} width={PREVIEW_WIDTH} height={PREVIEW_HEIGHT} />
            </View>
          )}
        </View>
        {site && <Text variant="caption">{site.description}</Text>}
        <UnlinkedSessionBanner item={item} />
        <ItemDoseWarnings entry={entry} />
        <View style={styles.actions}>
          <Button
            label={logLabel}
            aria-label={`${logLabel}, ${item.title}`}
            style={[styles.logButton, isTextLarge && styles.fullWidth]}
            onPress={() => actions.openForm(item)}
          />
          <Button
            variant="plain"
            label="Skip"
            aria-label={`Skip ${item.title}`}
            style={styles.skipButton}
            onPress={() => actions.skip([item])}
          />
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            label={`More options for ${item.title}`}
            onPress={() => setIsSheetVisible(true)}
          />
        </View>
      </HighlightCard>
      {isSheetVisible && <ItemSheet entry={entry} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  summary: { flexDirection: 'row' },
  labels: { flex: 1, gap: 5 },
  // The drawing fades out at both ends, so it may extend into the padding and the next line.
  preview: { marginRight: -SPACING.md, marginTop: -SPACING.sm, marginBottom: -SPACING.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.sm,
    marginRight: -SPACING.sm,
  },
  logButton: { flexGrow: 1, marginRight: SPACING.sm },
  fullWidth: { flexBasis: '90%' },
  skipButton: { paddingHorizontal: SPACING.md },
});
