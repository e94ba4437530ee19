import { SessionDetailScreen } from '@/screens/session/SessionDetailScreen';
import { SessionEditorScreen } from '@/screens/session/SessionEditorScreen';
import type { SessionSource } from '@/store/sessionPrefill';

import { Stack } from '../Stack';

export type SessionRouteParams = {
  SessionEditor: SessionSource | undefined;
  SessionDetail: { sessionId: string };
};

export function renderSessionRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="SessionEditor" getComponent={() => SessionEditorScreen} />
      <Stack.Screen name="SessionDetail" getComponent={() => SessionDetailScreen} />
    </Stack.Group>
  );
}
