import useAccount from "./useAccount";

/** Only decides what is shown. The server checks the role on every call. */
export default function useIsModerator() {
  return useAccount().user?.role === "moderator";
}
