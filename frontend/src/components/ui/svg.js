export { Circle, Defs, G, LinearGradient, Path, Polyline, Rect, Stop, Svg } from "react-native-svg";
