export const DURATION_MS = { short: 150, medium: 250, long: 400 };
