export function PrescriptionPhotoScreen() {
  return null;
}
