import type { SectionProps } from '../PanelControls';

export const HealthSection: (props: SectionProps) => null = () => null;
