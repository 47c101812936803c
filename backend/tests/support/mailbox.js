import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox() {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, session, done) {
      mails.push(await simpleParser(stream));
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const lastTo = (address) => mails.findLast((mail) => mail.to.text === address);
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    lastTo,
    codeFor: (address) => lastTo(address).text.match(/\d{6}/)[0],
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
