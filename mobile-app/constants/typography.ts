export const FIGURE_FONT = 'BarlowSemiCondensed-SemiBold';

export const FIGURE_SIZE = { small: 22, medium: 28, large: 48 };
