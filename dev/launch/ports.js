import { OperatorError } from "@campfern/backend/core/errors";
import getPort, { portNumbers } from "get-port";

/** The usual port, or the next free one when another program has it. */
export const freePortFrom = (usual) => getPort({ port: portNumbers(usual, usual + 50) });

/** A port that PORT asks for is never swapped for another. */
export async function chooseApiPort({ host, port }) {
  if (!process.env.PORT) return freePortFrom(port);
  const free = await getPort({ host, port });
  if (port !== 0 && free !== port) {
    throw new OperatorError(`Port ${port} is busy: stop what is using it, or change PORT.`);
  }
  return free;
}
