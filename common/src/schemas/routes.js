import * as z from "zod";

import { MANOEUVRES, MAX_ROUTE_POINTS, MAX_ROUTE_STEPS, TRAVEL_MODES } from "../route.js";
import { statedVehicle, VEHICLE_MEASURES, VEHICLE_RANGES } from "../vehicle.js";
import { id, line, newRecord, position, typedNumber } from "./fields.js";

const measure = (name) => [name, typedNumber(VEHICLE_RANGES[name]).nullish()];

// Strict, since a misspelt measure would quietly give a car's route.
const vehicle = z
  .strictObject(Object.fromEntries(VEHICLE_MEASURES.map(measure)))
  .nullish()
  .overwrite(statedVehicle);

const mode = z.enum(TRAVEL_MODES).default("car");

export const routeRequest = z
  .object({
    from: position,
    campsiteId: id.nullish(),
    to: position.nullish(),
    mode,
    vehicle,
    line: z.enum(["points", "polyline"]).default("points"),
  })
  .refine(({ campsiteId, to }) => Boolean(campsiteId) !== Boolean(to), { path: ["to"] });

const isWithin = (limit, degrees) => typeof degrees === "number" && Math.abs(degrees) <= limit;
const isPoint = (point) =>
  Array.isArray(point) && point.length === 2 && isWithin(90, point[0]) && isWithin(180, point[1]);

/** Checked as a whole: a schema for each point would be slow, and would list every bad one. */
export const routePoints = z
  .custom((points) => Array.isArray(points) && points.length >= 2 && points.every(isPoint))
  .refine((points) => points.length <= MAX_ROUTE_POINTS, "errors.too_large")
  .meta({ type: "array", description: "[lat, lon] pairs", items: { type: "array" } });

const amount = z.number().min(0).max(1e8).overwrite(Math.round);
const name = line({ max: 600 }).nullish();

const step = z.object({
  type: z.enum(MANOEUVRES),
  pointIndex: z.int().min(0),
  distanceM: amount,
  durationS: amount,
  street: name,
  towards: name,
  exit: z.int().min(1).max(99).optional(),
  toll: z.boolean().optional(),
  unpaved: z.boolean().optional(),
});

export const newRoute = newRecord({
  campsiteId: id.nullish(),
  points: routePoints,
  distanceM: amount,
  durationS: amount.nullish(),
  mode,
  vehicle,
  // Counted first, so that a flood of steps is refused unread.
  steps: z.array(z.unknown()).max(MAX_ROUTE_STEPS).pipe(z.array(step)).default([]),
  fromName: name,
  toName: name,
}).refine(({ points, steps }) => steps.every((one) => one.pointIndex < points.length), {
  path: ["steps"],
  when: ({ issues }) => issues.length === 0,
});
