import { useAction } from '@/components/ui/useAction';
import { useServices } from '@/hooks/useServices';

export function useOpenHealthSettings(): () => Promise<boolean> {
  const { health } = useServices();
  return useAction(
    () => health.openAccessSettings(),
    `Couldn’t open ${health.appName}. Open it from your phone’s settings.`,
  ).run;
}
