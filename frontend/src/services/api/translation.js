import { api } from "./client";

// Longer than the server waits for its translator.
const TIME_LIMIT_MS = 30_000;

export const requestTranslation = ({ text, target }, signal) =>
  api.post("/translate", { text, target }, { signal, timeout: TIME_LIMIT_MS });
