export function TreatmentTypeEditorScreen() {
  return null;
}
