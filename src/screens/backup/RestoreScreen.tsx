export function RestoreScreen() {
  return null;
}

export function Restore(_props: { onBack: () => void }) {
  return null;
}
