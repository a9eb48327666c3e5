export const resumeForum = () => () => {};
