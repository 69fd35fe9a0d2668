import tokens from './tokens.json';

export * from './colors';
export * from './typography';

export const { spacing, radius } = tokens;

export const layout = {
  minTouchSize: 44,
  cardPadding: 14,
  cardGap: 10,
  pillRadius: 999,
};

export const shadows = {
  raised: '0 1px 3px rgba(14, 18, 27, 0.18)',
  floating: '0 8px 24px rgba(14, 18, 27, 0.28)',
};
