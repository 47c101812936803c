import { useState } from "react";
import { createStore } from "zustand";

const wantsLessMotion = () => matchMedia("(prefers-reduced-motion: reduce)").matches;

export const useReducedMotion = () => useState(wantsLessMotion)[0];

// A glide is a CSS transition, so the value is at its goal at once and only its views lag behind.
function createMovingValue(initial) {
  const store = createStore(() => ({ at: initial, duration: 0, arrival: undefined }));

  function set(at) {
    clearTimeout(store.getState().arrival);
    store.setState({ at, duration: 0 });
  }
  return { store, get: () => store.getState().at, set };
}

export const useMovingValue = (initial) => useState(() => createMovingValue(initial))[0];

export function glide(value, to, wantedDuration, onArrival) {
  const duration = wantsLessMotion() ? 0 : wantedDuration;
  value.set(to);
  value.store.setState({ duration, arrival: onArrival && setTimeout(onArrival, duration) });
}
