import { Platform } from "react-native";

export const deviceSystem = () => Platform.OS;
