import { registerRootComponent } from "expo";
import "./global.css";
import "./src/services/validationMode";
import { App } from "./src/App";

registerRootComponent(App);
