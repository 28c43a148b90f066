/** "Tessmoor Cargo LLC" gives "TC". */
export function getInitials(name) {
  const words = (name ?? '').split(/\s+/).filter((word) => /^[\p{L}\p{N}]/u.test(word));
  return words
    .slice(0, 2)
    .map((word) => [...word][0].toUpperCase())
    .join('');
}

/** Joins the parts that are present: "INV-1047 · Jan 28". */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "Tulsa, OK", without a part that is missing. */
export function formatCityAndState({ city, state }) {
  return [city, state].filter(Boolean).join(', ');
}
