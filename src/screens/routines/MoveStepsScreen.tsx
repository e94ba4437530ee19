export function MoveStepsScreen() {
  return null;
}
