export const BackupFlow: (props: { onClose: () => void }) => null = () => null;
