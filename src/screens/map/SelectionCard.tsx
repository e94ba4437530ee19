import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { TreatedPoint } from '@/domain/map/treatedPoints';

import { TreatedPointRow } from './TreatedPointRow';

const MAX_INLINE_ROW_COUNT = 3;

function getRowKey({ session, point }: TreatedPoint): string {
  return `${session.id}:${point.id}`;
}

/** The points under a tap, newest first. A long list continues in a sheet. */
export function SelectionCard({ treatedPoints }: { treatedPoints: readonly TreatedPoint[] }) {
  const [isListOpen, setIsListOpen] = useState(false);
  const pointCount = treatedPoints.length;
  const isLong = pointCount > MAX_INLINE_ROW_COUNT;
  return (
    <>
      <RowGroup>
        {treatedPoints.slice(0, isLong ? 1 : pointCount).map((treatedPoint) => (
          <TreatedPointRow key={getRowKey(treatedPoint)} treatedPoint={treatedPoint} />
        ))}
        {isLong && (
          <Button
            variant="text"
            label={`All ${pointCount} points here`}
            onPress={() => setIsListOpen(true)}
          />
        )}
      </RowGroup>
      <Sheet
        visible={isListOpen}
        title={`${pointCount} points here`}
        scrollable={false}
        onClose={() => setIsListOpen(false)}
      >
        <BottomSheetFlatList
          data={treatedPoints}
          keyExtractor={getRowKey}
          renderItem={({ item }: { item: TreatedPoint }) => (
            <TreatedPointRow flush treatedPoint={item} />
          )}
        />
      </Sheet>
    </>
  );
}
