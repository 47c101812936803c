import { once } from "node:events";
import net from "node:net";
import pg from "pg";

/** A way to `target` that can fail: `set` takes "up", "down" (hangs up) or "silent" (hangs). */
export async function startRelay(target) {
  const sockets = new Set();
  let state = "up";

  function pass(from, to) {
    sockets.add(from);
    from.on("data", (data) => state === "up" && to.write(data));
    from.on("close", () => to.destroy());
    from.on("error", () => to.destroy());
  }

  function set(next) {
    state = next;
    if (state === "down") for (const socket of sockets) socket.destroy();
  }

  const relay = net.createServer({ noDelay: true }, (near) => {
    if (state === "down") return near.destroy();
    const far = net.connect({ ...target, noDelay: true });
    pass(near, far);
    pass(far, near);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  return {
    host: `127.0.0.1:${relay.address().port}`,
    set,
    stop() {
      set("down");
      relay.close();
    },
  };
}

export async function startDatabaseRelay(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const relay = await startRelay(
    host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const login = [user, password ?? ""].map(encodeURIComponent).join(":");
  return { ...relay, url: `postgres://${login}@${relay.host}/${database}` };
}
