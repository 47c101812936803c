export default [{ name: "Terms", path: "terms", load: () => import("./TermsScreen") }];
