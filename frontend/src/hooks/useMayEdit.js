import useAccount from "./useAccount";

/** Only decides what is shown. The server checks again. */
export default function useMayEdit(site) {
  const { user } = useAccount();
  return user?.role === "moderator" || Boolean(site?.ownerUserIds?.includes(user?.id));
}
