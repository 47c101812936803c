import { isEntitled } from "@campfern/common/entitlement";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { use } from "react";
import { useTranslation } from "react-i18next";

import { BillingContext } from "../context/BillingContext";
import { useDialogs } from "../context/DialogContext";
import { checkEntitlement } from "../services/plus/entitlement";
import { redeemPurchase } from "../services/plus/receipts";
import { errorText } from "../utils/errorText";
import useAccount from "./useAccount";
import useAccountAction from "./useAccountAction";
import useKeptPurchases, { keptPurchasesKey } from "./useKeptPurchases";

/** Buying and restoring. A guest signs in first. `waiting` is true between paying and getting Plus. */
export default function usePaywall() {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const queryClient = useQueryClient();
  const billing = use(BillingContext);
  const { user, isPlus } = useAccount();
  const kept = useKeptPurchases();

  async function redeem(purchase) {
    if (!purchase) return {};
    const outcome = await redeemPurchase(user.id, purchase);
    const queryKey = keptPurchasesKey(user);
    // A store's sheet closes with a resume, whose look at the device came too early.
    await queryClient.cancelQueries({ queryKey });
    return queryClient.setQueryData(queryKey, outcome);
  }

  const buying = useMutation({ mutationFn: async (plan) => redeem(await billing.purchase(plan)) });

  const restoring = useMutation({
    async mutationFn() {
      const { waiting, refusal } = await redeem(await billing.restore());
      if (waiting || refusal) return;
      const entitlement = await checkEntitlement(billing);
      toast(isEntitled(entitlement) ? t("plus.active") : t("plus.nothingToRestore"));
    },
    onMutate: buying.reset,
    onError: (error) => toast(errorText(t, error)),
  });

  const { waiting, refusal } = kept.data ?? {};
  const failure = buying.error ?? refusal;
  return {
    // The account that a guest signs in to may have Plus already.
    buy: useAccountAction((plan) => !isPlus && buying.mutate(plan)),
    restore: useAccountAction(() => restoring.mutate()),
    buying: buying.isPending,
    restoring: restoring.isPending,
    problem: failure && t(failure.fields?.reason ?? "plus.failed"),
    waiting,
    resend: { label: t("ui.retry"), busy: kept.isFetching, onPress: () => kept.refetch() },
  };
}
