export function RoutineChecklistScreen() {
  return null;
}
