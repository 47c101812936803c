import { useEffect, useState } from "react";

const startingNow = (seconds) => ({ endsAt: Date.now() + seconds * 1000, left: seconds });

/** Gives the seconds `left`, and `restart`. It reads the clock, so time in the background counts. */
export default function useCountdown(seconds) {
  const [{ endsAt, left }, setCountdown] = useState(() => startingNow(seconds));
  const running = left > 0;

  useEffect(() => {
    if (!running) return;
    const tick = () =>
      setCountdown({ endsAt, left: Math.max(0, Math.round((endsAt - Date.now()) / 1000)) });
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [endsAt, running]);

  return { left, restart: () => setCountdown(startingNow(seconds)) };
}
