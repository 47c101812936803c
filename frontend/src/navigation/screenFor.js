import { useEffect, useState } from "react";
import { ErrorBoundary, useErrorBoundary } from "react-error-boundary";
import { StyleSheet } from "react-native";

import ScreenFailure from "../components/navigation/ScreenFailure";
import Spinner from "../components/ui/Spinner";
import useAccount from "../hooks/useAccount";
import useOnline from "../hooks/useOnline";
import { loadPart } from "./loadPart";

/** React.lazy would remember a failed download for good. This one tries again at each mount. */
function loadedOnDemand(load) {
  let loadedModule = null;
  const loadOnce = async () => (loadedModule ??= await load());

  return function OnDemand(props) {
    const [loaded, setLoaded] = useState(loadedModule);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      loadOnce().then(setLoaded, showBoundary);
    }, [showBoundary]);

    if (!loaded) return <Spinner size="large" style={StyleSheet.absoluteFill} />;
    return <loaded.default {...props} />;
  };
}

const SignInSteps = loadedOnDemand(() => loadPart("SignInSteps"));

/**
 * A route's component. Where an account is needed, a guest signs in right on that route, so its
 * link, its parameters and the way back all stay as they were.
 */
export function screenFor({ name, load = () => loadPart(name), needsAccount }) {
  const Content = loadedOnDemand(load);

  function ForAccount(props) {
    const { user } = useAccount();
    return user ? <Content key={user.id} {...props} /> : <SignInSteps />;
  }

  return function Screen(props) {
    const online = useOnline();
    return (
      <ErrorBoundary FallbackComponent={ScreenFailure} resetKeys={[online]}>
        {needsAccount ? <ForAccount {...props} /> : <Content {...props} />}
      </ErrorBoundary>
    );
  };
}

export const withScreens = (routes) =>
  routes.map((route) => ({ ...route, component: screenFor(route) }));
