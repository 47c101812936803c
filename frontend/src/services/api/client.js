import axios from "axios";

import { accountStore, forgetAccount } from "../account/accountStore";
import { reportContact } from "../connection";
import { ApiError } from "./ApiError";

const TIME_LIMIT_MS = 10_000;

function toQueryString(params) {
  return Object.entries(params)
    .filter(([, value]) => value != null && String(value) !== "")
    .map(([name, value]) => new URLSearchParams({ [name]: String(value) }).toString())
    .join("&");
}

/** A call resolves to the answer's body, or rejects with an ApiError. A list parameter is `a,b`. */
export const api = axios.create({
  timeout: TIME_LIMIT_MS,
  paramsSerializer: { serialize: toQueryString },
});

export function setServerOrigin(origin) {
  api.defaults.baseURL = `${origin.replace(/\/+$/, "")}/api/v1`;
}

export const apiAddress = (path) => api.defaults.baseURL + path;

export const bearer = (token) => `Bearer ${token}`;

function addToken(request) {
  const { token } = accountStore.getState();
  if (token) request.headers.Authorization ??= bearer(token);
  return request;
}

function unwrapBody(response) {
  // The API never sends a page, but a campsite's Wi-Fi does until one has logged in to it.
  const intercepted = /^text\/html/.test(response.headers["content-type"]);
  reportContact(!intercepted);
  if (intercepted) throw new ApiError({ code: "offline" });
  return response.data;
}

function rejectAsApiError(failure) {
  if (axios.isCancel(failure) || !axios.isAxiosError(failure)) throw failure;
  const error = ApiError.fromAxios(failure);
  reportContact(!error.unanswered);
  // A late refusal of an earlier token must not sign the next account out.
  const sentCurrentToken =
    failure.config?.headers.Authorization === bearer(accountStore.getState().token);
  if (error.status === 401 && sentCurrentToken) forgetAccount({ endedByServer: true });
  throw error;
}

// Synchronous, so that a call belongs to the account that was signed in when it was made.
api.interceptors.request.use(addToken, null, { synchronous: true });
api.interceptors.response.use(unwrapBody, rejectAsApiError);
