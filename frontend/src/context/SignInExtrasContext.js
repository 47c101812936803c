import { createContext } from "react";

/** The element that the app's entry point wants below the sign-in form, if any. */
export const SignInExtrasContext = createContext(null);
