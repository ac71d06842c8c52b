export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { chip: 10, input: 16, card: 24, sheet: 28, round: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, fab: 56, tabBar: 66 } as const;

export const shadows = {
  card: '0 4px 12px rgba(0, 0, 0, 0.05)',
  control: '0 2px 8px rgba(0, 0, 0, 0.1)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.14)',
  primary: '0 8px 18px rgba(217, 58, 0, 0.35)',
} as const;

export const springConfig = { damping: 26, stiffness: 340, mass: 0.8 } as const;
