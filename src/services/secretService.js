export const secretService = {};
