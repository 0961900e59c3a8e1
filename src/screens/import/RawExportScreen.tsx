export function RawExportScreen() {
  return null;
}
