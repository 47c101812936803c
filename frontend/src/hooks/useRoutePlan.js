import { sketchOf } from "@campfern/common/route";
import { skipToken, useQuery } from "@tanstack/react-query";

import { fetchPlannedRoute } from "../services/api/routes";
import { newId } from "../utils/newId";
import useOnline from "./useOnline";
import useRouteStart from "./useRouteStart";
import useTravelMode from "./useTravelMode";
import useVehicle from "./useVehicle";

const positionOf = ({ lat, lon }) => ({ lat, lon });

function problemOf({ code, status }, vehicle) {
  if (code === "no_route" && vehicle) return "tooBig";
  return ["offline", "routing_not_set_up"].includes(code) || status === 422 ? code : "down";
}

/**
 * Plans the way to a destination from the `start`, by the `mode` and for the user's vehicle. With no
 * `route`, it either is `waitingFor` something or has a `problem`, each the end of a text's key.
 */
export default function useRoutePlan(destination) {
  const online = useOnline();
  const [mode] = useTravelMode();
  const own = useVehicle();
  const { start, locating, ...changeStart } = useRouteStart();

  const vehicle = mode === "car" ? own.vehicle : null;
  const end = destination.campsite
    ? { campsiteId: destination.campsite.id }
    : { to: positionOf(destination) };
  const trip = start && { from: positionOf(start), ...end, mode, vehicle };

  async function plan({ signal }) {
    const route = await fetchPlannedRoute(trip, signal);
    // It has its id from now on, so that saving it twice saves it once.
    return { ...route, id: newId(), mode, vehicle, sketch: sketchOf(route.points) };
  }
  const {
    data: route,
    error,
    refetch,
  } = useQuery({
    queryKey: ["plannedRoute", trip],
    queryFn: trip ? plan : skipToken,
    enabled: online,
    staleTime: "static",
  });

  function progress() {
    if (route) return { route };
    if (!online) return { problem: "offline" };
    if (locating) return { waitingFor: "locating" };
    if (!start) return { problem: "noStart" };
    return error ? { problem: problemOf(error, vehicle) } : { waitingFor: "planning" };
  }

  return {
    ...progress(),
    ...changeStart,
    start,
    mode,
    vehicle,
    retry: () => trip && refetch(),
  };
}
