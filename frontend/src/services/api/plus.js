import { fetchMe } from "./account";
import { api } from "./client";

export const fetchEntitlement = async () => (await fetchMe()).entitlement;

export const postReceipt = (receipt) => api.post("/me/purchases", { receipt });
