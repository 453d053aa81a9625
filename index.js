import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";

import App from "./App.js";
import { registerBackgroundRenewal } from "./services/backgroundRenewal";
import { scheduler } from "./services/scheduler";
import { enqueueSync } from "./services/syncQueue.js";
import { createAppStore } from "./store/store.js";

const store = createAppStore(scheduler, enqueueSync);

SplashScreen.preventAutoHideAsync();
registerBackgroundRenewal();
registerRootComponent(() => <App store={store} />);
