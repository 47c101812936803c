import { onlineManager } from "@tanstack/react-query";

import { rememberAccount } from "../../services/account/accountStore";
import { setAlwaysConsents } from "../../services/translation/consent";
import {
  showOriginal,
  showTranslation,
  translationOf,
} from "../../services/translation/translations";
import { newId } from "../../utils/newId";
import { CAMPER, fakeServer, refusal } from "../support/fakeServer";

const REQUEST = { text: "La douche est froide", source: "fr", target: "en" };

let requests, translator, ask, userId;

async function signInAnother() {
  userId = newId();
  await rememberAccount({ token: userId, user: { ...CAMPER, id: userId } });
}

async function translate(request = REQUEST, more) {
  await showTranslation(request, { translator, ask, userId, serverTranslates: true, ...more });
  return translationOf(request);
}

const lackingPack = (download) => ({ availability: async () => "needsPack", download });

beforeEach(async () => {
  requests = fakeServer({ "POST /translate": () => ({ data: { text: "The shower is cold" } }) });
  translator = { availability: async () => "unavailable" };
  ask = { toDownload: jest.fn(async () => "download"), toSend: jest.fn(async () => null) };
  onlineManager.setOnline(true);
  await signInAnother();
});

test("neither consent nor translations carry over to the next account", async () => {
  ask.toSend.mockResolvedValueOnce("always");
  expect((await translate()).status).toBe("translated");
  await signInAnother();
  expect(await translate()).toEqual({ status: "original" });
  expect(ask.toSend).toHaveBeenCalledTimes(2);
  expect(requests).toHaveLength(1);
});

test("an answer that comes after the account has changed sends nothing", async () => {
  ask.toSend.mockImplementationOnce(() => signInAnother().then(() => "always"));
  await translate();
  await translate();
  expect(requests).toEqual([]);
});

test("the device goes first even with consent, and a server with no translator gets no text", async () => {
  await setAlwaysConsents(userId, true);
  await translate(REQUEST, { serverTranslates: false });
  expect(ask.toSend).toHaveBeenCalled();

  translator = { availability: async () => "ready", translate: async () => "Cold", maker: "Acme" };
  expect((await translate()).result).toEqual({ text: "Cold", maker: "Acme" });
  expect(requests).toEqual([]);
});

test("declining a pack ends the flow, and choosing another way asks for consent", async () => {
  translator = lackingPack(jest.fn());
  ask.toDownload.mockResolvedValueOnce(null).mockResolvedValueOnce("anotherWay");
  await translate();
  expect(ask.toSend).not.toHaveBeenCalled();
  await translate();
  expect(ask.toSend).toHaveBeenCalledWith(REQUEST.text);
  expect(translator.download).not.toHaveBeenCalled();
});

test("a failed download asks for consent, or for a connection if that was lost", async () => {
  translator = lackingPack(() => Promise.reject(new Error("No room")));
  await translate();
  expect(ask.toSend).toHaveBeenCalledTimes(1);

  translator = lackingPack(async () => {
    onlineManager.setOnline(false);
    throw new Error("Cut off");
  });
  expect((await translate()).status).toBe("needsConnection");
});

test("cancelling during a download sends nothing, whatever comes of it", async () => {
  await setAlwaysConsents(userId, true);
  translator = lackingPack(async () => {
    expect(translationOf(REQUEST).status).toBe("downloading");
    showOriginal(REQUEST);
    throw new Error("No room");
  });
  expect((await translate()).status).toBe("original");
  expect(requests).toEqual([]);
});

test("a failure says why, and the next try can succeed", async () => {
  await setAlwaysConsents(userId, true);
  onlineManager.setOnline(false);
  expect((await translate()).error.code).toBe("offline");

  onlineManager.setOnline(true);
  const answers = [refusal(503, { code: "translation_unavailable" }), { data: { text: "Cold" } }];
  fakeServer({ "POST /translate": () => answers.shift() });
  expect((await translate()).error.code).toBe("translation_unavailable");
  expect((await translate()).result).toEqual({ text: "Cold", isOnline: true });
});
