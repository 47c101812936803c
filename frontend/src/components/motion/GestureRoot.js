/** Goes around the app and inside each modal, for the `DragHandle`s in them. */
export { GestureHandlerRootView as default } from "react-native-gesture-handler";
