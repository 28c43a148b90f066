export function PayoutsSection() {
  return null;
}
