import { AxiosError } from "axios";

import { api } from "../../services/api/client";

export const CAMPER = {
  id: "camper",
  email: "robin@example.org",
  displayName: "Robin",
  language: "en",
  homeCountry: "GB",
  termsAcceptedAt: "2026-05-01T10:00:00.000Z",
  entitlement: { expiresAt: null },
};

export const refusal = (status, error, headers) => ({ status, data: { error }, headers });

/**
 * Takes the network's place under the API client. `routes` maps "GET /me" to a function that gives
 * `{ status?, data?, headers? }`, and any other call gets no answer. Returns the requests it saw.
 */
export function fakeServer(routes = {}) {
  const requests = [];
  api.defaults.adapter = async (request) => {
    requests.push(request);
    const answer = await routes[`${request.method.toUpperCase()} ${request.url}`]?.(request);
    if (!answer) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, request);
    const { status = 200, data, headers = {} } = answer;
    const response = { status, data, headers, config: request };
    if (status < 400) return response;
    throw new AxiosError("Refused", AxiosError.ERR_BAD_RESPONSE, request, null, response);
  };
  return requests;
}
