import { accountStore, rememberAccount } from "../../services/account/accountStore";
import { checkEntitlement } from "../../services/plus/entitlement";
import { redeemKeptPurchases, redeemPurchase } from "../../services/plus/receipts";
import { CAMPER, fakeServer, refusal } from "../support/fakeServer";

const PURCHASE = { id: "first", receipt: "A receipt" };
const ENTITLEMENT = { userId: CAMPER.id, plan: "yearly", expiresAt: "2099-01-01T00:00:00.000Z" };

const signIn = (user = CAMPER) => rememberAccount({ token: user.id, user });
const answering = (answer) => fakeServer({ "POST /me/purchases": answer });
const accepting = () => answering(() => ({ data: ENTITLEMENT }));

beforeEach(() => signIn());
afterAll(() => signIn());

test.each([undefined, 401, 404, 429, 503])("a purchase outlasts the answer %s", async (status) => {
  answering(() => status && refusal(status));
  expect(await redeemPurchase(CAMPER.id, PURCHASE)).toEqual({ waiting: true });
  expect(accountStore.getState().isPlus).toBe(false);

  await signIn();
  const requests = accepting();
  expect(await redeemKeptPurchases(CAMPER.id)).toEqual({});
  expect(accountStore.getState().isPlus).toBe(true);
  await redeemKeptPurchases(CAMPER.id);
  expect(requests).toHaveLength(1);
});

test("a receipt that the server has ruled out is not sent again", async () => {
  const requests = answering(() => refusal(409, { code: "receipt_taken" }));
  expect((await redeemPurchase(CAMPER.id, PURCHASE)).refusal.code).toBe("receipt_taken");
  await redeemKeptPurchases(CAMPER.id);
  expect(requests).toHaveLength(1);
});

test("neither a purchase nor its answer reaches the next account on the device", async () => {
  const next = { ...CAMPER, id: "next" };
  await signIn(next);
  const requests = accepting();
  await redeemPurchase(CAMPER.id, PURCHASE);
  await redeemKeptPurchases(next.id);
  expect(requests).toEqual([]);

  await signIn();
  answering(() => signIn(next).then(() => ({ data: ENTITLEMENT })));
  await redeemKeptPurchases(CAMPER.id);
  expect(accountStore.getState()).toMatchObject({ user: next, isPlus: false });
});

test("a check that a purchase has overtaken does not take Plus away again", async () => {
  accepting();
  const lapsed = { ...ENTITLEMENT, expiresAt: "2020-01-01T00:00:00.000Z" };
  await checkEntitlement({
    getEntitlement: () => redeemPurchase(CAMPER.id, PURCHASE).then(() => lapsed),
  });
  expect(accountStore.getState().isPlus).toBe(true);
});
