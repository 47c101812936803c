import { needsPlusForAnother } from "@campfern/common/collections";

import useAccount from "./useAccount";
import usePlusPrompt from "./usePlusPrompt";

/** For a "New collection" control. Past the free limit, `start` opens the Paywall in place of `ask`. */
export default function useNewCollection(collections, ask) {
  const { isPlus } = useAccount();
  const promptPlus = usePlusPrompt();
  const locked = !isPlus && needsPlusForAnother(collections.length);
  return { locked, start: () => (locked ? promptPlus("collections") : ask()) };
}
