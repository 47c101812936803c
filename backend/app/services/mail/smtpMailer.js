import { createTransport } from "nodemailer";

/** Short, so that a mail server that hangs is reported before the app gives up at 10 s. */
const TIMEOUT_MS = 6000;

export function createSmtpMailer({ smtpUrl, mailFrom }, { timeLimitMs = TIMEOUT_MS } = {}) {
  // Given an address, nodemailer reads its other options from the query string.
  const url = new URL(smtpUrl);
  for (const step of ["dns", "connection", "greeting", "socket"]) {
    url.searchParams.set(`${step}Timeout`, timeLimitMs);
  }
  const transport = createTransport(url.href, { from: mailFrom });
  return { send: (mail) => transport.sendMail(mail) };
}
