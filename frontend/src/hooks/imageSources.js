import { useStore } from "zustand";

import { keptPhotoUri } from "../database/photoFiles";
import { accountStore } from "../services/account/accountStore";
import { bearer } from "../services/api/client";
import { serverLink } from "../services/api/serverLink";
import useAccount from "./useAccount";

// Each gives the props of a Picture.

export function useKeptSource(id) {
  const { user } = useAccount();
  return { source: user && { uri: keptPhotoUri(user.id, id) } };
}

export function usePrivateSource(path) {
  const token = useStore(accountStore, (account) => account.token);
  return { source: { uri: serverLink(path), headers: { Authorization: bearer(token) } } };
}
