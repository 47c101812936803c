import { useImperativeHandle } from "react";
import { View } from "react-native";

export const animateToRegion = jest.fn();

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View testID="map-view" {...props} />;
}

export const Marker = (props) => <View {...props} />;
export const UrlTile = (props) => <View testID="url-tile" {...props} />;
export const Polyline = (props) => <View testID="polyline" {...props} />;
