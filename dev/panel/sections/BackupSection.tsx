import type { SectionProps } from '../PanelControls';

export const BackupSection: (props: SectionProps) => null = () => null;
