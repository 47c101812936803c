import { divIcon, marker as createMarker } from "leaflet";
import { use, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import { View } from "react-native";

import { nearestLongitude } from "../../utils/map/camera";
import { LeafletContext } from "./leafletContext";
import { answerKeys } from "./markerKeys";
import { showInTurn } from "./showInTurn";

/** Leaflet stacks markers by their height on the screen, so a layer outweighs any screen. */
const LAYER_STEP = 10_000;

export default function MapMarker({
  lat,
  lon,
  width,
  height,
  stands,
  layer = 0,
  label,
  onPress,
  children,
}) {
  const map = use(LeafletContext);
  const [content] = useState(() => document.createElement("div"));
  const press = useEffectEvent(() => onPress());
  const pressable = Boolean(onPress);

  useEffect(() => {
    const place = () => [lat, nearestLongitude(lon, map.getCenter().lng)];
    const marker = createMarker(place(), {
      icon: divIcon({
        html: content,
        className: "",
        iconSize: [width, height],
        iconAnchor: [width / 2, stands ? height : height / 2],
      }),
      interactive: pressable,
      keyboard: pressable,
      zIndexOffset: layer * LAYER_STEP,
    })
      .on("click", () => press())
      .addTo(map);
    showInTurn(content);
    Object.assign(marker.getElement(), { role: pressable ? "button" : "img", ariaLabel: label });
    if (pressable) answerKeys(marker, () => press());

    const followRoundWorld = () => marker.getLatLng().equals(place()) || marker.setLatLng(place());
    map.on("moveend", followRoundWorld);
    return () => {
      map.off("moveend", followRoundWorld);
      if (marker.getElement()?.matches(":focus-visible")) map.getContainer().focus();
      marker.remove();
    };
  }, [map, content, lat, lon, width, height, stands, layer, label, pressable]);

  return createPortal(<View style={{ width, height }}>{children}</View>, content);
}
