import type { ThunkDispatch, TypedStartListening, UnknownAction } from "@reduxjs/toolkit";
import type { Services } from "../../services/types";
import type { RootState } from "../reducer";

export type ListenerDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type StartListening = TypedStartListening<RootState, ListenerDispatch, Services>;
