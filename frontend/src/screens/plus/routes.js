export default [{ name: "Paywall", path: "plus" }];
