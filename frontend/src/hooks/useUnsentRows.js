import useOutboxRows from "./useOutboxRows";

export default function useUnsentRows() {
  return useOutboxRows(({ state }) => state !== "sent");
}
