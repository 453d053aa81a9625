import { EXPO_ENV, run } from "./run.mjs";

run(`expo start --web ${process.argv.slice(2).join(" ")}`, {
  ...EXPO_ENV,
  APP_VARIANT: "development",
});
