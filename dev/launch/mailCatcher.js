import { MailDev } from "maildev";

import { freePortFrom } from "./ports.js";

// It shows sign-in codes to whoever opens it, so it stays on this computer.
const LOOPBACK = "127.0.0.1";

export async function startMailCatcher() {
  const web = await freePortFrom(1080);
  const { smtp } = await new MailDev({ ip: LOOPBACK, smtp: 0, webIp: LOOPBACK, web }).start();
  return {
    smtpUrl: `smtp://${LOOPBACK}:${smtp.getAddress().port}`,
    inboxUrl: `http://localhost:${web}`,
  };
}
