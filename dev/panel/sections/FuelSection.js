export function FuelSection() {
  return null;
}
