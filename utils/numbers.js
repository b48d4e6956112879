export const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);
