import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { after, test } from "node:test";
import sharp from "sharp";

import { ago, DAY } from "../../app/core/time.js";
import sweepPhotos from "../../app/jobs/sweepPhotos.js";
import { looseFiles, photos } from "../../app/models/posts.js";
import { ALLOWANCES, spendAllowance } from "../../app/services/limits/allowances.js";
import { addSite } from "../support/campsites.js";
import {
  addClaim,
  addEvidence,
  addPeople,
  addPhoto,
  itemsAt,
  makeOwner,
  ok,
  photoForm,
  plainImage,
  reportThrice,
} from "../support/community.js";
import { startServer } from "../support/server.js";

const server = await startServer();
const { guest, ctx } = server;
after(server.stop);

const [camper, site] = [await server.addPerson(), await addSite(server)];
const JPEG = await plainImage().jpeg().toBuffer();

const fileOf = (person, { id }, size = "full") => person.get(`/photos/${id}/${size}.jpg`);
const upload = (files, fields) =>
  camper.post("/photos", photoForm({ campsiteId: site.id, ...fields }, files));

async function storedFiles() {
  const names = await readdir(ctx.settings.dataDir, { recursive: true });
  return names.filter((name) => name.endsWith(".jpg")).length;
}

/** Uploads `file`, and gives the served image's metadata and the colour of its first pixel. */
async function served(file) {
  const image = sharp(await ok(fileOf(guest, await addPhoto(camper, site, file))));
  const pixel = (await image.raw().toBuffer()).subarray(0, 3);
  return { ...(await image.metadata()), corner: [...pixel].map((level) => Number(level > 127)) };
}

test("each of the eight orientations comes out upright", async () => {
  const red = await plainImage({ width: 16, height: 16, background: "red" }).png().toBuffer();
  // Where a camera stores what is shown in the top left corner.
  const corners = ["northwest", "northeast", "southeast", "southwest"];
  const turnedCorners = ["northwest", "southwest", "southeast", "northeast"];
  for (const [index, gravity] of [...corners, ...turnedCorners].entries()) {
    const [width, height] = index < 4 ? [64, 48] : [48, 64];
    const image = await served(
      await plainImage({ width, height, background: "blue" })
        .composite([{ input: red, gravity }])
        .withMetadata({ orientation: index + 1 })
        .jpeg()
        .toBuffer(),
    );
    assert.deepEqual([image.width, image.corner, image.orientation], [64, [1, 0, 0], undefined]);
  }
});

test("a position and all other metadata are stripped", async () => {
  const exif = { IFD0: { Artist: "Someone" }, IFD3: { GPSLatitude: "42/1 30/1 0/1" } };
  const image = await served(await plainImage().withExif(exif).jpeg().toBuffer());
  assert.deepEqual([image.exif, image.xmp, image.icc], [undefined, undefined, undefined]);
});

test("CMYK keeps its colours, and transparency becomes white", async () => {
  const cmyk = await served(
    await plainImage({ background: "red" }).toColourspace("cmyk").jpeg().toBuffer(),
  );
  assert.deepEqual([cmyk.space, cmyk.corner], ["srgb", [1, 0, 0]]);
  const clear = await served(await plainImage().ensureAlpha(0).png().toBuffer());
  assert.deepEqual([clear.format, clear.corner], ["jpeg", [1, 1, 1]]);
});

test("a large picture is kept within 2048 px, and has a thumbnail", async () => {
  const large = await plainImage({ width: 3000, height: 1500 }).webp().toBuffer();
  const photo = await addPhoto(camper, site, large);
  assert.deepEqual([photo.width, photo.height], [2048, 1024]);
  const thumbnail = await fetch(new URL(photo.thumbnailUrl, server.origin));
  assert.equal((await sharp(await thumbnail.arrayBuffer()).metadata()).width, 480);
});

test("one bad file refuses the whole upload, and leaves nothing behind", async () => {
  const noise = sharp(randomBytes(90_000), { raw: { width: 300, height: 100, channels: 3 } });
  const vast = await plainImage({ width: 9000, height: 9000 })
    .png({ compressionLevel: 1 })
    .toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const before = [await storedFiles(), await ctx.db.$count(photos)];
  for (const [files, status, reason] of [
    [[JPEG, Buffer.alloc(8 * 1024 * 1024 + 1)], 413],
    [[JPEG, "not a picture"], 400, "rules.notAnImage"],
    [[svg], 400, "rules.notAnImage"],
    [[""], 400, "rules.notAnImage"],
    [[(await noise.jpeg().toBuffer()).subarray(0, 5000)], 400, "rules.notAnImage"],
    [[vast], 400, "rules.tooManyPixels"],
    [Array(6).fill(JPEG), 400, "rules.photoCount"],
    [[], 400, "rules.photoCount"],
  ]) {
    const answer = await upload(files);
    assert.deepEqual([answer.status, answer.body.error.fields?.file], [status, reason]);
  }
  assert.equal((await upload([JPEG], { campsiteId: randomUUID() })).status, 404);
  assert.equal((await camper.post("/photos", { campsiteId: site.id })).status, 400);
  assert.deepEqual([await storedFiles(), await ctx.db.$count(photos)], before);
  assert.equal(await ctx.db.$count(looseFiles), 0);
});

test("an upload sent twice is stored once, in order; deleting a photo takes its files", async () => {
  const before = await storedFiles();
  const id = [randomUUID(), randomUUID()];
  const [first, second] = await Promise.all([1, 2].map(() => ok(upload([JPEG, JPEG], { id }))));
  assert.deepEqual(
    first.items.map((photo) => photo.id),
    id,
  );
  assert.deepEqual(second, first);
  assert.equal(await storedFiles(), before + 4);

  await ok(camper.delete(`/photos/${id[0]}`));
  assert.equal(await storedFiles(), before + 2);
});

test("refused files spend an allowance, and a resend is answered even once it is spent", async () => {
  const sender = await server.addPerson();
  const send = (files, fields) =>
    sender.post("/photos", photoForm({ campsiteId: site.id, ...fields }, files));
  const id = [randomUUID().toUpperCase()];
  await spendAllowance(ctx, "uploadedFiles", sender.id, ALLOWANCES.uploadedFiles.count - 4);

  const first = await ok(send([JPEG], { id }));
  assert.equal((await send([JPEG, "not a picture"])).status, 400);
  assert.equal((await send([JPEG], { campsiteId: randomUUID() })).status, 404);
  assert.equal((await send(Array(3).fill("never decoded"))).status, 429);
  assert.deepEqual(await ok(send(["never decoded"], { id })), first);
});

test("the cover is the owner's choice, else the first photo that the reader may see", async () => {
  const covered = await addSite(server, { lat: -20, lon: 20 });
  const [owner, other, reader] = await addPeople(server, 3);
  const [first, second] = [await addPhoto(camper, covered), await addPhoto(other, covered)];
  const coverFor = async (person) =>
    (await ok(person.get("/campsites", { bbox: "19,-21,21,-19" }))).items[0].cover?.id;
  assert.equal(await coverFor(guest), first.id);

  await makeOwner(server, owner, covered);
  await ok(owner.patch(`/campsites/${covered.id}`, { coverPhotoId: second.id }));
  await ok(reader.put(`/me/blocks/${other.id}`));
  assert.deepEqual([await coverFor(guest), await coverFor(reader)], [second.id, first.id]);

  await reportThrice(server, "photo", second);
  assert.deepEqual([await coverFor(guest), await coverFor(other)], [first.id, first.id]);
  assert.equal((await itemsAt(guest, `/campsites/${covered.id}/photos`)).length, 1);
  assert.equal((await fileOf(guest, second, "thumbnail")).status, 404);
  assert.equal((await fileOf(other, second)).headers.get("cache-control"), "no-store");
});

test("a hidden campsite's photos are gone from their addresses too", async () => {
  const garden = await addSite(server);
  const photo = await addPhoto(camper, garden);
  const moderator = await server.addPerson({ role: "moderator" });
  await ok(moderator.patch(`/campsites/${garden.id}`, { status: "hidden" }));
  const answers = await Promise.all([guest, camper, moderator].map((one) => fileOf(one, photo)));
  assert.deepEqual(
    answers.map(({ status }) => status),
    [404, 200, 200],
  );
});

test("evidence cannot be made public, and is swept if no claim ever uses it", async () => {
  const [claimant, owner] = await addPeople(server, 2);
  const unused = await addEvidence(claimant);
  const { evidencePhoto } = await addClaim(claimant, site);
  await makeOwner(server, owner, site);
  const asCover = await owner.patch(`/campsites/${site.id}`, { coverPhotoId: evidencePhoto.id });
  assert.equal(asCover.status, 400);

  await ctx.db.update(photos).set({ createdAt: ago(31 * DAY) });
  const before = await storedFiles();
  await sweepPhotos.run(ctx);
  assert.equal(await storedFiles(), before - 2);
  assert.equal((await fileOf(claimant, unused)).status, 404);
});

test("an upload that takes the id of a deleted cover does not become the owner's choice", async () => {
  const [[owner, stranger], covered] = [await addPeople(server, 2), await addSite(server)];
  await makeOwner(server, owner, covered);
  const [first, { id }] = [await addPhoto(owner, covered), await addPhoto(owner, covered)];
  await ok(owner.patch(`/campsites/${covered.id}`, { coverPhotoId: id }));
  await ok(owner.delete(`/photos/${id}`));
  const file = await plainImage().jpeg().toBuffer();
  await ok(stranger.post("/photos", photoForm({ campsiteId: covered.id, id }, [file])));
  assert.equal((await ok(guest.get(`/campsites/${covered.id}`))).cover.id, first.id);
});
