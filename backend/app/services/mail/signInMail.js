import { readFile } from "node:fs/promises";
import { isRightToLeft } from "@campfern/common/languages";
import Mustache from "mustache";

import { unavailable } from "../../core/errors.js";
import { textsIn } from "../../core/texts.js";

const template = (name) =>
  readFile(new URL(`../../templates/emails/${name}`, import.meta.url), "utf8");

const [html, text] = await Promise.all([template("sign-in.html"), template("sign-in.txt")]);

export async function sendSignInMail(ctx, { email, code, language }) {
  const t = textsIn(language);
  const view = {
    code,
    language,
    direction: isRightToLeft(language) ? "rtl" : "ltr",
    heading: t("mail.signIn.heading"),
    instruction: t("mail.signIn.instruction"),
    notYou: t("mail.signIn.notYou"),
  };
  try {
    await ctx.mailer.send({
      to: { address: email },
      subject: t("mail.signIn.subject", { code }),
      html: Mustache.render(html, view),
      text: Mustache.render(text, view),
    });
  } catch (error) {
    throw unavailable("mail_unavailable", "The mail could not be sent. Try again soon.", error);
  }
}
