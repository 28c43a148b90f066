export function FuelCardSection() {
  return null;
}
