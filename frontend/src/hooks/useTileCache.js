import { useEffect } from "react";

import { keepTilesSwept } from "../services/tileCache";
import useAccount from "./useAccount";
import useOnline from "./useOnline";

/** For a tile layer. Everyone's map fills the cache, but offline it is `locked` without Plus. */
export default function useTileCache() {
  const online = useOnline();
  const { isPlus } = useAccount();
  useEffect(() => keepTilesSwept(), []);
  return { online, locked: !online && !isPlus };
}
