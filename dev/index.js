import App from "@campfern/frontend/App";
import { registerRootComponent } from "expo";
import { createRef } from "react";

import DemoNotice from "./app/DemoNotice";
import { findApi } from "./app/findApi";
import TestLogins from "./app/TestLogins";
import TestStore from "./app/TestStore";
import { fakeTranslator } from "./app/translator.fake";
import { createFakeBilling } from "./billing.fake";

const apiUrl = findApi();

const testStore = createRef();
const billing = createFakeBilling((offer) => testStore.current.decide(offer));

const banner = (
  <>
    <DemoNotice />
    <TestStore ref={testStore} />
  </>
);

registerRootComponent(() => (
  <App
    apiUrl={apiUrl}
    billing={billing}
    translator={fakeTranslator}
    banner={banner}
    signInExtras={<TestLogins />}
  />
));
