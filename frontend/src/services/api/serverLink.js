import { apiAddress } from "./client";

/** The full address of a path on the server, such as a photo's or a page of the web app. */
export const serverLink = (path) => new URL(path, apiAddress("/")).href;
