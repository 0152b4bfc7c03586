// A browser can only buzz, which is no tick.

export function tick() {}
