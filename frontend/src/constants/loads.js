export const EQUIPMENT_TYPES = ['dry_van', 'reefer', 'flatbed'];

export const MIN_RATE_PER_MILE_CHOICES_CENTS = [200, 225, 250, 275, 300, 350];

export const RADIUS_CHOICES_MILES = [50, 100, 250, 500];

/** The states that the highway graph covers. */
export const STATE_NAMES = `Alabama, Arizona, Arkansas, California, Colorado, Connecticut, Delaware, Florida, Georgia,
  Idaho, Illinois, Indiana, Iowa, Kansas, Kentucky, Louisiana, Maine, Maryland, Massachusetts, Michigan, Minnesota,
  Mississippi, Missouri, Montana, Nebraska, Nevada, New Hampshire, New Jersey, New Mexico, New York, North Carolina,
  North Dakota, Ohio, Oklahoma, Oregon, Pennsylvania, Rhode Island, South Carolina, South Dakota, Tennessee, Texas, Utah,
  Vermont, Virginia, Washington, West Virginia, Wisconsin, Wyoming`.split(/,\s+/);
