import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { toSearchText } from '@/domain/searchText';

import { joinLabel } from '@/strings/createFormatter';
import { SearchField } from '../form/SearchField';
import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Option } from './Option';
import { Sheet } from './Sheet';
import { StatusChip } from './StatusChip';
import { Text } from './Text';

/** Above this many options, the list is virtualized and searchable. */
const MAX_SHORT_LIST_LENGTH = 20;

interface OptionSheetProps<Value> {
  visible: boolean;
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => unknown;
  onClose: () => void;
  footer?: ReactNode;
}

export function OptionSheet<Value extends string | number | undefined>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const isShort = options.length <= MAX_SHORT_LIST_LENGTH;

  function renderOption(option: Option<Value>) {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={String(option.value)}
        flush
        role="radio"
        aria-label={joinLabel(option.label, option.caption, option.status?.label)}
        aria-checked={isSelected}
        title={option.label}
        caption={option.caption}
        icon={option.icon}
        chevron={false}
        trailing={option.status && <StatusChip {...option.status} />}
        indicator={isSelected && <Icon name="checkmark" size={22} color="onAccentContainer" />}
        onPress={() => {
          playHaptic('selection');
          sheetProps.onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  return (
    <Sheet {...sheetProps} scrollable={isShort}>
      {isShort ? (
        <View role="radiogroup" aria-label={sheetProps.title}>
          {options.map(renderOption)}
        </View>
      ) : (
        <SearchableOptions options={options} renderOption={renderOption} />
      )}
    </Sheet>
  );
}

interface SearchableOptionsProps<Value> {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
}

function SearchableOptions<Value>({ options, renderOption }: SearchableOptionsProps<Value>) {
  const [query, setQuery] = useState('');
  const searchText = toSearchText(query.trim());
  const matches = options.filter(({ label, caption = '' }) =>
    toSearchText(`${label} ${caption}`).includes(searchText),
  );
  return (
    <>
      <SearchField
        label="Search options"
        placeholder="Search"
        value={query}
        onChangeText={setQuery}
      />
      <BottomSheetFlatList
        data={matches}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option: Option<Value>) => String(option.value)}
        renderItem={({ item }: { item: Option<Value> }) => renderOption(item)}
        ListEmptyComponent={<Text color="secondaryText">Nothing matches. Try another word.</Text>}
      />
    </>
  );
}
