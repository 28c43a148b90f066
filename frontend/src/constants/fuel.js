/** The icon of each amenity, in the order in which they are shown. */
export const AMENITY_ICONS = {
  showers: 'rainy-outline',
  scale: 'speedometer-outline',
  parking: 'bed-outline',
  food: 'restaurant-outline',
  def: 'flask-outline',
  repair: 'construct-outline',
};

/** The tone of each price tier, and the colour tokens of its map marker. */
export const PRICE_TIERS = {
  low: { tone: 'success', fill: 'success', text: 'onPrimary', border: 'surface' },
  middle: { tone: 'warning', fill: 'highlight', text: 'onHighlight', border: 'warningDot' },
  high: { tone: 'error', fill: 'errorDot', text: 'onPrimary', border: 'surface' },
  stale: { tone: 'neutral', fill: 'surfaceVariant', text: 'textSecondary', border: 'outline' },
};
