/** Resolves to the module that has this name in laterParts.js. */
export const loadPart = async (name) => (await import("./laterParts")).default[name]();
