module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  // Jest has no import() of its own.
  plugins: api.env("test") ? ["@babel/plugin-transform-dynamic-import"] : [],
});
