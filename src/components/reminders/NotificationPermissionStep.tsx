export const NotificationPermissionStep: (props: { onDone: () => void }) => null = () => null;
