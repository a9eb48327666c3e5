export const clockService = { now: () => new Date() };
