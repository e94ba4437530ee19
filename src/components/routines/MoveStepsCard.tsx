export function MoveStepsCard(_props: { vialId: string }) {
  return null;
}
