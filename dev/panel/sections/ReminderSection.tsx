import type { SectionProps } from '../PanelControls';

export const ReminderSection: (props: SectionProps) => null = () => null;
