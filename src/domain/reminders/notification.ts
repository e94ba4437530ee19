import { z } from 'zod/v3';

import { timestampSchema } from '../records/fields';

/** What a tap on the notification opens. */
const notificationTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('scheduleItems'), itemIds: z.array(z.string()) }),
  z.object({ kind: z.literal('vial'), vialId: z.string() }),
  z.object({ kind: z.literal('today') }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** The system stores this with the request, so it can come from another version of the app. */
export const notificationPayloadSchema = z.object({
  dueAt: timestampSchema,
  target: notificationTargetSchema,
});

export interface NotificationContent {
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface LocalNotification extends NotificationContent {
  id: string;
  dueAt: number;
}

export function areNotificationsEqual(
  first: LocalNotification,
  second: LocalNotification,
): boolean {
  return (
    first.dueAt === second.dueAt &&
    first.title === second.title &&
    first.body === second.body &&
    areTargetsEqual(first.target, second.target)
  );
}

function areTargetsEqual(first: NotificationTarget, second: NotificationTarget): boolean {
  switch (first.kind) {
    case 'scheduleItems':
      return (
        second.kind === 'scheduleItems' &&
        first.itemIds.length === second.itemIds.length &&
        first.itemIds.every((itemId, index) => itemId === second.itemIds[index])
      );
    case 'vial':
      return second.kind === 'vial' && first.vialId === second.vialId;
    case 'today':
      return second.kind === 'today';
  }
}
