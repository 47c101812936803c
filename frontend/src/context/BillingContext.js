import { createContext } from "react";

/** The Billing that the app's entry point handed in. See services/plus/billing.js. */
export const BillingContext = createContext(null);
