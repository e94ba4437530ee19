import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TreatmentIcon } from '@/components/TreatmentIcon';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { useFormatter } from '@/hooks/useFormatter';
import { useItemActions } from '@/hooks/useItemActions';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { canLogWithOneTap, type AgendaEntry } from '@/store/agendaSelectors';
import { SPACING } from '@/theme/tokens';

import { describeEntry } from './agendaText';
import { ItemSheet } from './ItemSheet';
import { StatusRow } from './StatusRow';

interface ItemRowProps {
  entry: AgendaEntry;
  /** For a list that spans several days. */
  showsDate?: boolean;
}

/** Each commit derives new entries. A row renders again only if its own entry has changed. */
export const ItemRow = memo(function ItemRow({ entry, showsDate }: ItemRowProps) {
  const { item, status, session } = entry;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const actions = useItemActions();
  const type = useRecords((tables) => tables.treatmentTypes.getById(item.treatmentTypeId));
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openDetails(): void {
    if (session) navigation.navigate('SessionDetail', { sessionId: session.id });
    else setIsSheetVisible(true);
  }

  function renderAction() {
    // Unchecking would delete a session that may hold notes and photos, so it opens the session.
    if (session) return <Checkbox label={item.title} checked onChange={openDetails} />;
    if (canLogWithOneTap(entry)) {
      // The mark appears before the write completes, and clears again if the write fails.
      return (
        <Checkbox
          label={item.title}
          checked={actions.isPending}
          onChange={() => actions.log([item])}
        />
      );
    }
    if (!entry.isOpen || status === 'scheduled') return undefined;
    return (
      <Button
        variant="secondary"
        size="small"
        label="Log"
        aria-label={`Log ${item.title}`}
        style={styles.logButton}
        onPress={() => actions.openForm(item)}
      />
    );
  }

  return (
    <>
      <StatusRow
        leading={<TreatmentIcon type={type} />}
        title={item.title}
        caption={describeEntry(entry, formatter, showsDate ? today : undefined)}
        status={status}
        action={renderAction()}
        onPress={openDetails}
      />
      {isSheetVisible && <ItemSheet entry={entry} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  logButton: { paddingHorizontal: SPACING.md, marginLeft: SPACING.xs },
});
