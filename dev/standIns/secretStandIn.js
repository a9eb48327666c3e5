export const secretStandIn = {};
