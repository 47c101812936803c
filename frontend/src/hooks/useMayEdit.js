import useAccount from "./useAccount";
import useIsModerator from "./useIsModerator";

/** Only decides what is shown. The server checks again. */
export default function useMayEdit(site) {
  const { user } = useAccount();
  return useIsModerator() || Boolean(site?.ownerUserIds?.includes(user?.id));
}
