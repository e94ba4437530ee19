import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { SiteView } from '@/domain/records/sitePoint';
import type { SiteDraft, SiteDraftStore } from '@/store/siteDraftStore';
import { SITE_VIEW_LABELS } from '@/strings/labels';

import { VIEW_OPTIONS, ViewControl } from './ViewControl';

interface PickerControlsProps {
  view: SiteView;
  onViewChange: (view: SiteView) => void;
  draft: SiteDraft;
  actions: SiteDraftStore;
  /** Fits the controls into one row, which leaves more of a short screen to the map. */
  isCompact: boolean;
}

export function PickerControls({
  view,
  onViewChange,
  draft,
  actions,
  isCompact,
}: PickerControlsProps) {
  const [isViewListOpen, setIsViewListOpen] = useState(false);
  const { isMirrored, isZoneMode } = draft;
  return (
    <View style={styles.controls}>
      {!isCompact && <ViewControl value={view} onChange={onViewChange} />}
      <ChipRow>
        {isCompact && (
          <Chip
            dropdown
            label={SITE_VIEW_LABELS[view]}
            aria-label={`View, ${SITE_VIEW_LABELS[view]}`}
            onPress={() => setIsViewListOpen(true)}
          />
        )}
        <Chip
          role="checkbox"
          label="Mirror"
          icon={isCompact ? undefined : 'swap-horizontal'}
          selected={isMirrored}
          onPress={() => actions.setMirrored(!isMirrored)}
        />
        <Chip
          role="checkbox"
          label={isCompact ? 'Zones' : 'Whole zones'}
          aria-label="Whole zones"
          icon={isCompact ? undefined : 'shapes-outline'}
          selected={isZoneMode}
          onPress={() => actions.setZoneMode(!isZoneMode)}
        />
      </ChipRow>
      <OptionSheet
        visible={isViewListOpen}
        title="View"
        options={VIEW_OPTIONS}
        value={view}
        onSelect={onViewChange}
        onClose={() => setIsViewListOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: 6, marginTop: -4, marginBottom: -10 } });
