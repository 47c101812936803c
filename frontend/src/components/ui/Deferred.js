import { useDeferredValue } from "react";

/** Draws its children a moment later, in slices that a gesture can interrupt. They must not affect the layout. */
export default function Deferred({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
