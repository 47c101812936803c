import { createContext } from "react";

/** In browsers, the Leaflet map that layers add themselves to. */
export const LeafletContext = createContext(null);
