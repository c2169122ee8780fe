export const MIN_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 1000;

export const CATEGORIES = ['billing', 'supply', 'data', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];
