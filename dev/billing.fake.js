import { endOfPeriod } from "@campfern/common/entitlement";
import { accountStore } from "@campfern/frontend/src/services/account/accountStore";
import { api } from "@campfern/frontend/src/services/api/client";
import { fetchEntitlement } from "@campfern/frontend/src/services/api/plus";
import { newId } from "@campfern/frontend/src/utils/newId";

const OFFERS = {
  monthly: { plan: "monthly", price: "€2.99", amount: 2.99 },
  yearly: { plan: "yearly", price: "€19.99", amount: 19.99 },
};

// A real store has accounts of its own. Here each user is one customer.
const customer = () => `/dev/store/${accountStore.getState().user.id}`;

/** A Billing that charges no one. `decide(offer)` resolves to "succeed", "fail", or null to cancel. */
export const createFakeBilling = (decide) => ({
  getPlans: async () => Object.values(OFFERS),

  async purchase(plan) {
    const outcome = await decide(OFFERS[plan]);
    if (!outcome) return null;
    if (outcome === "fail") throw new Error("The test store declined the payment.");
    const id = newId();
    const receipt = JSON.stringify({ subscriptionId: id, plan, expiresAt: endOfPeriod(plan) });
    return (await api.put(customer(), { id, receipt })).purchase;
  },

  restore: async () => (await api.get(customer())).purchase,

  getEntitlement: fetchEntitlement,
});
