import type { SectionProps } from '../PanelControls';

export const EntitlementSection: (props: SectionProps) => null = () => null;
