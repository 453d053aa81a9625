import { lazy, Suspense, useDeferredValue } from "react";

/** A component that is loaded when it is first rendered. `load` resolves to the real one. */
export function deferred(load) {
  const Component = lazy(async () => ({ default: await load() }));
  return function Deferred(props) {
    // Showing a fallback first would make React wait 300 ms before replacing it.
    const isReady = useDeferredValue(true, false);
    return <Suspense>{isReady && <Component {...props} />}</Suspense>;
  };
}
