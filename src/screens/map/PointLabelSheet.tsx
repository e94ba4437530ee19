import { useState } from 'react';

import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { getSite, getSiteLabel } from '@/domain/map/sites';
import { MAX_NAME_LENGTH } from '@/domain/records/fields';
import type { SitePoint } from '@/domain/records/sitePoint';

interface PointLabelSheetProps {
  point: SitePoint;
  onSave: (label: string) => void;
  onClose: () => void;
}

/** Closing the sheet in any way keeps the typed name. Undo reverts it. */
export function PointLabelSheet({ point, onSave, onClose }: PointLabelSheetProps) {
  const initialLabel = point.label ?? '';
  const [label, setLabel] = useState(initialLabel);

  function saveLabel() {
    if (label !== initialLabel) onSave(label);
    onClose();
  }

  return (
    <Sheet
      visible
      title="Name this point"
      onClose={saveLabel}
      footer={<Button label="Save name" onPress={saveLabel} />}
    >
      <TextField
        label="Name"
        placeholder={getSiteLabel(getSite(point))}
        hint="Leave it empty to use the zone’s name."
        maxLength={MAX_NAME_LENGTH}
        defaultValue={initialLabel}
        onChangeText={setLabel}
        onSubmitEditing={saveLabel}
      />
    </Sheet>
  );
}
