export default [{ name: "SignIn", path: "sign-in" }];
