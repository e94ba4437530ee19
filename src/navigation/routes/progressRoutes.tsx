import type { Area } from '@/domain/records/fields';
import { PhotoCaptureScreen } from '@/screens/progress/capture/PhotoCaptureScreen';
import { CheckInScreen } from '@/screens/progress/CheckInScreen';
import { PhotoComparisonScreen } from '@/screens/progress/comparison/PhotoComparisonScreen';
import { PhotoViewerScreen } from '@/screens/progress/comparison/PhotoViewerScreen';
import { PhotoZoomScreen } from '@/screens/progress/comparison/PhotoZoomScreen';
import type { ComparisonMode } from '@/screens/progress/comparison/ComparisonView';
import { MeasurementEditorScreen } from '@/screens/progress/measurements/MeasurementEditorScreen';
import { MeasurementsScreen } from '@/screens/progress/measurements/MeasurementsScreen';
import { PhotoTimelineScreen } from '@/screens/progress/timeline/PhotoTimelineScreen';

import { Stack } from '../Stack';

export type ProgressRouteParams = {
  CheckIn: { area?: Area } | undefined;
  PhotoCapture: { requestId: string; title: string; overlayFileName?: string };
  /** `selectedPhotoIds` opens the timeline in selection mode. */
  PhotoTimeline: { area: Area; selectedPhotoIds?: string[] };
  PhotoViewer: { photoId: string };
  PhotoComparison: { photoIds: string[] };
  PhotoZoom: { photoIds: string[]; mode: ComparisonMode };
  Measurements: { seriesKey: string };
  MeasurementEditor: { measurementId?: string; seriesKey?: string } | undefined;
};

export function renderProgressRoutes() {
  return (
    <>
      <Stack.Group>
        <Stack.Screen name="PhotoTimeline" getComponent={() => PhotoTimelineScreen} />
        <Stack.Screen name="Measurements" getComponent={() => MeasurementsScreen} />
        <Stack.Screen
          name="PhotoComparison"
          getComponent={() => PhotoComparisonScreen}
          // A swipe to the right moves the slider, so only the screen's edge goes back.
          options={{ fullScreenGestureEnabled: false }}
        />
      </Stack.Group>
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="CheckIn" getComponent={() => CheckInScreen} />
        <Stack.Screen name="MeasurementEditor" getComponent={() => MeasurementEditorScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
        <Stack.Screen name="PhotoCapture" getComponent={() => PhotoCaptureScreen} />
        <Stack.Screen name="PhotoViewer" getComponent={() => PhotoViewerScreen} />
        <Stack.Screen name="PhotoZoom" getComponent={() => PhotoZoomScreen} />
      </Stack.Group>
    </>
  );
}
