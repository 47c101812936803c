export const getRandomValues = (bytes) => require("node:crypto").randomFillSync(bytes);
