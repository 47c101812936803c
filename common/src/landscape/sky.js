import { bar, oval, path } from "./paths.js";

const cloud = (x, y, s) =>
  path`M${x - 30 * s} ${y}a${7 * s} ${7 * s} 0 0 1 ${4 * s} ${-13 * s}a${15 * s} ${15 * s} 0 0 1 ${28 * s} ${-4 * s}a${10 * s} ${10 * s} 0 0 1 ${16 * s} ${6 * s}a${5.6 * s} ${5.6 * s} 0 0 1 ${3 * s} ${11 * s}Z`;

const streak = (x, y, s) => bar(x, y, 56 * s, 3) + bar(x + 20 * s, y - 6, 34 * s, 3);

export function drawSky({ mood, sun, between, across }) {
  const weather = mood.lamplit ? streak : cloud;
  const overhead = mood.starry
    ? across(6, 20, (x, { between }) => oval(x, between(4, 150), between(0.5, 1.4)))
    : across(110, 190, (x, { between }) => weather(x, between(48, 112), between(0.7, 1.25)));
  const r = mood.starry ? 13 : between(16, 23);

  return [
    { d: oval(sun.x, sun.y, r * 2.3), fill: mood.sun, opacity: 0.12 },
    { d: oval(sun.x, sun.y, r * 1.55), fill: mood.sun, opacity: 0.2 },
    { d: oval(sun.x, sun.y, r), fill: mood.sun },
    { d: overhead.join(""), fill: mood.cloud, opacity: 0.75 },
  ];
}
