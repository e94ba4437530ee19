export function TreatmentTypesScreen() {
  return null;
}
