import { StyleSheet } from "react-native";

import { space } from "../../theme/tokens";
import LoadFailure from "./LoadFailure";
import Spinner from "./Spinner";

/**
 * Calls `children` with a query's data, and keeps doing so if a refresh fails. Until there is data
 * it shows a spinner, then a retry control if the call fails or passes the client's time limit.
 * Both are smaller when `inline`, in one section of a screen.
 */
export default function QueryState({ query, isEmpty, empty, inline, children }) {
  if (query.data !== undefined) return isEmpty?.(query.data) ? empty : children(query.data);
  if (query.isError)
    return <LoadFailure inline={inline} error={query.error} onRetry={query.refetch} />;
  return <Spinner size={inline ? "small" : "large"} style={styles.waiting} />;
}

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, padding: space.xxl },
});
