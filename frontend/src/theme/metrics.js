export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { field: 12, card: 16, hero: 20, sheet: 28, pill: 999 };

export const sizes = { target: 48, control: 56, tile: 40, tabBar: 64 };
