export const shelves = {};
