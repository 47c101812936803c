export default [{ name: "SignIn", path: "sign-in", load: () => import("./SignInScreen") }];
