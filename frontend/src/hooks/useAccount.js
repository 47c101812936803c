import { useStore } from "zustand";

import { accountStore } from "../services/account/accountStore";

/** `user` is null for a guest. */
export default function useAccount() {
  const user = useStore(accountStore, (account) => account.user);
  const isPlus = useStore(accountStore, (account) => account.isPlus);
  return { user, isPlus };
}
