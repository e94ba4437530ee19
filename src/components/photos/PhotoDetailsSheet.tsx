import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { toPhotoArea } from '@/domain/progress/photoTimeline';
import type { Photo } from '@/domain/records/photo';
import { useToday } from '@/hooks/useNow';
import { PHOTO_KIND_LABELS } from '@/strings/labels';
import { PHOTO_AREA_LABELS } from '@/strings/photoDescriptions';
import { RADIUS, SPACING } from '@/theme/tokens';

import { DateTimePill } from '../form/DateTimePill';
import { Field } from '../form/Field';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/Chip';
import { toOptions } from '../ui/Option';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { PHOTO_ASPECT_RATIO, PhotoImage } from './PhotoImage';

const KIND_OPTIONS = toOptions(PHOTO_KIND_LABELS);
const AREA_OPTIONS = toOptions(PHOTO_AREA_LABELS);

interface PhotoDetailsSheetProps {
  photo: Photo;
  onSave: (photo: Photo) => unknown;
  onRemove: () => unknown;
  onClose: () => void;
}

export function PhotoDetailsSheet({ photo, onSave, onRemove, onClose }: PhotoDetailsSheetProps) {
  const today = useToday();
  const [draft, setDraft] = useState(photo);

  return (
    <Sheet
      visible
      title="Photo details"
      onClose={onClose}
      footer={
        <>
          <Button label="Done" onPress={() => onSave(draft)} />
          <Button label="Remove photo" variant="destructiveText" onPress={onRemove} />
        </>
      }
    >
      <View style={styles.summary}>
        <View style={styles.preview}>
          <PhotoImage fileName={photo.filePath} variant="thumbnail" />
        </View>
        <Field label="Taken" style={styles.date}>
          <ChipRow>
            <DateTimePill
              label="Taken"
              value={draft.takenAt}
              maximumDate={today}
              onChange={(takenAt) => setDraft({ ...draft, takenAt })}
            />
          </ChipRow>
        </Field>
      </View>
      <Field label="Tag">
        <SegmentedControl
          label="Tag"
          options={KIND_OPTIONS}
          value={draft.kind}
          onChange={(kind) => setDraft({ ...draft, kind })}
        />
      </Field>
      <Field label="Area">
        <SegmentedControl
          label="Area"
          options={AREA_OPTIONS}
          value={toPhotoArea(draft.area)}
          onChange={(area) => setDraft({ ...draft, area })}
        />
      </Field>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  preview: {
    width: 84,
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  date: { flex: 1 },
});
