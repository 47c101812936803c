import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../context/DialogContext";
import { alwaysConsents, setAlwaysConsents } from "../services/translation/consent";
import { errorText } from "../utils/errorText";
import useAccount from "./useAccount";

export default function useTranslationConsent() {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const userId = useAccount().user?.id;
  const { data: always, refetch } = useQuery({
    queryKey: ["translationConsent", userId],
    queryFn: () => alwaysConsents(userId),
    // The consent dialog changes it too, so each visit reads it afresh.
    gcTime: 0,
  });
  const { mutate: setAlways } = useMutation({
    mutationFn: (wanted) => setAlwaysConsents(userId, wanted),
    onSuccess: () => refetch(),
    onError: (error) => toast(errorText(t, error)),
  });
  return { always, setAlways };
}
