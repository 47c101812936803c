import { api, bearer } from "./client";

const withToken = (token) => ({ headers: { Authorization: bearer(token) } });

export const requestCode = ({ email, language }) => api.post("/auth/code", { email, language });

export const verifyCode = ({ email, code }) => api.post("/auth/verify", { email, code });

export const endToken = (token) => api.post("/auth/sign-out", {}, withToken(token));

export const fetchMe = () => api.get("/me");

export const patchMe = (changes, token) => api.patch("/me", changes, withToken(token));

export const deleteMe = () => api.delete("/me");
