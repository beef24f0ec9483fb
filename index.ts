// The system may start the app with no screen, only to deliver a position to this task.
import "@state/trip/backgroundTask";

import { registerRootComponent } from "expo";

import App from "./src/App";

registerRootComponent(App);
