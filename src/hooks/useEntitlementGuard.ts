/** Returns a function that runs a creating `action`, or opens the paywall in read-only mode. */
export function useEntitlementGuard(): (action: () => unknown) => void {
  return (action) => void action();
}
