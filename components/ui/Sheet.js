import { deferred } from "./deferred.js";

/** Open for as long as it is rendered. */
export default deferred(async () => (await import("../gestureParts.js")).SheetPanel);
