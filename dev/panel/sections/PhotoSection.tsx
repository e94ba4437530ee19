import type { SectionProps } from '../PanelControls';

export const PhotoSection: (props: SectionProps) => null = () => null;
