export const TOPIC_ICONS = { rice: 'rice', cocoa: 'cocoa', market_gardening: 'tomato' };
