import App from "@campfern/frontend/App";
import { registerRootComponent } from "expo";

import DemoNotice from "./app/DemoNotice";
import { findApi } from "./app/findApi";
import TestLogins from "./app/TestLogins";

const apiUrl = findApi();

registerRootComponent(() => (
  <App apiUrl={apiUrl} banner={<DemoNotice />} signInExtras={<TestLogins />} />
));
