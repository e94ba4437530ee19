import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { Marker } from '@/domain/map/markers';
import type { TreatedPoint } from '@/domain/map/treatedPoints';

import { TreatedPointRow } from './TreatedPointRow';

function getRowKey({ session, point }: TreatedPoint): string {
  return `${session.id}:${point.id}`;
}

/** A component of its own, so that a tap on the map does not evaluate the sheet library. */
function PointList({ treatedPoints }: { treatedPoints: readonly TreatedPoint[] }) {
  return (
    <BottomSheetFlatList
      data={treatedPoints}
      keyExtractor={getRowKey}
      renderItem={({ item }: { item: TreatedPoint }) => (
        <TreatedPointRow flush treatedPoint={item} />
      )}
    />
  );
}

/** The tapped point. A marker that hides older points opens a list of them all. */
export function SelectionCard({ marker }: { marker: Marker }) {
  const [isListOpen, setIsListOpen] = useState(false);
  const pointCount = marker.members.length;
  return (
    <>
      <RowGroup>
        <TreatedPointRow
          treatedPoint={marker}
          list={pointCount > 1 ? { pointCount, onOpen: () => setIsListOpen(true) } : undefined}
        />
      </RowGroup>
      <Sheet
        visible={isListOpen}
        title={`${pointCount} points here`}
        scrollable={false}
        onClose={() => setIsListOpen(false)}
      >
        <PointList treatedPoints={marker.members} />
      </Sheet>
    </>
  );
}
