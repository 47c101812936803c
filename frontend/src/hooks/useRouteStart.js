import { useEffect, useEffectEvent, useRef, useState } from "react";

import useLocation from "./useLocation";

/**
 * Where a route starts: where the user was when they asked, or a place that they chose, which has a
 * `name`. It stays put as they move. It is null while `locating`, and when location is refused.
 */
export default function useRouteStart() {
  const { status, request } = useLocation();
  const [start, setStart] = useState(undefined);
  const latestWish = useRef(0);

  async function locate() {
    const wish = ++latestWish.current;
    const position = await request();
    if (wish === latestWish.current) setStart(position ?? start ?? null);
  }

  const mayAsk = status === "granted" || status === "undetermined";
  const locateIfNeeded = useEffectEvent(() => !start && locate());
  useEffect(() => {
    if (mayAsk) locateIfNeeded();
  }, [mayAsk]);

  return {
    start: start ?? null,
    locating: start === undefined && status !== "denied",
    startHere() {
      setStart(undefined);
      locate();
    },
    startAt({ lat, lon, name }) {
      latestWish.current += 1;
      setStart({ lat, lon, name });
    },
  };
}
