import { createContext } from "react";
import type { Covered } from "./canvasProps";

export const CoveredContext = createContext<Covered>({ top: 0, bottom: 0 });

/** The zoom at which the map last came to rest, in quarters. Until then, that of a town. */
export const ZoomContext = createContext(11);
