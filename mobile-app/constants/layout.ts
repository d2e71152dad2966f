export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };

export const CARD_RADIUS = 16;

/** The least size of anything that a gloved thumb has to hit. */
export const TARGET_SIZE = 48;
