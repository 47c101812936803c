import { digest } from "../../core/digest.js";

const VERSION_LENGTH = 10;

export const versionOf = (content) => digest(JSON.stringify(content)).slice(0, VERSION_LENGTH);

export const versioned = (record) => ({ ...record, version: versionOf(record) });
