import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { StatusChip } from '@/components/ui/StatusChip';
import { useScaledWidth } from '@/components/ui/useTextSize';
import type { AgendaStatus } from '@/store/agendaSelectors';
import { joinCaption } from '@/strings/createFormatter';

import { STATUS_CHIPS } from './agendaText';

/** In a narrower window, or with large text, the icon is hidden. */
const MIN_WIDTH_FOR_ICON = 350;
/** Below this, the status moves from its chip into the caption as well. */
const MIN_WIDTH_FOR_CHIP = 280;

interface StatusRowProps {
  leading: ReactNode;
  title: string;
  caption: string;
  status: AgendaStatus;
  action?: ReactNode;
  chevron?: boolean;
  onPress: () => void;
}

export function StatusRow({ leading, caption, status, ...rowProps }: StatusRowProps) {
  const scaledWidth = useScaledWidth();
  const chip = STATUS_CHIPS[status];
  const showsChip = scaledWidth >= MIN_WIDTH_FOR_CHIP;
  return (
    <ListRow
      {...rowProps}
      aria-label={`${rowProps.title}, ${caption}, ${chip.label}`}
      leading={scaledWidth >= MIN_WIDTH_FOR_ICON ? leading : undefined}
      caption={showsChip ? caption : joinCaption(chip.label, caption)}
      trailing={showsChip && <StatusChip {...chip} />}
    />
  );
}
