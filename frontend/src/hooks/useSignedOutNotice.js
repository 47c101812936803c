import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useDialogs } from "../context/DialogContext";
import { accountStore } from "../services/account/accountStore";

/** Says so when the server, and not the user, ended the sign-in. */
export default function useSignedOutNotice() {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const endedByServer = useStore(accountStore, (account) => account.endedByServer);

  const tell = useEffectEvent(() => toast(t("errors.unauthenticated")));
  useEffect(() => {
    if (endedByServer) tell();
  }, [endedByServer]);
}
