export default [{ name: "Paywall", path: "plus", load: () => import("./PaywallScreen") }];
