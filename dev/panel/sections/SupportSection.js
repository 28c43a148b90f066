export function SupportSection() {
  return null;
}
