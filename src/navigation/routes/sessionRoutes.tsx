import { SessionEditorScreen } from '@/screens/session/SessionEditorScreen';
import { SessionDetailScreen } from '@/screens/session/SessionDetailScreen';

import { Stack } from '../Stack';

export type SessionRouteParams = {
  SessionEditor:
    | {
        sessionId?: string;
        repeatSessionId?: string;
        scheduleItemId?: string;
        vialId?: string;
        treatmentTypeId?: string;
      }
    | undefined;
  SessionDetail: { sessionId: string };
};

export function renderSessionRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="SessionEditor" component={SessionEditorScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
    </Stack.Group>
  );
}
