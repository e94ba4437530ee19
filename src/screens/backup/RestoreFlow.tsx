export const RestoreFlow: (props: { onClose: () => void }) => null = () => null;
