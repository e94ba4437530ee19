import type { SectionProps } from '../PanelControls';

export const LookupSection: (props: SectionProps) => null = () => null;
