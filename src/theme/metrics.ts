export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { code: 8, tile: 10, card: 12, sheet: 20, composer: 24, pill: 999 };

export const sizes = {
  touchTarget: 44,
  control: 48,
  readingColumn: 700,
  formColumn: 440,
  sidebar: 220,
  listPane: 390,
};

export const breakpoints = { sidebar: 768, splitView: 1024 };

export const durations = { stateChange: 200, sheet: 300 };

export const opacities = { pressed: 0.6, disabled: 0.4 };
