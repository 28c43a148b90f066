export function InvoicesSection() {
  return null;
}
