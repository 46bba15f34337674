module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Imports Paper's components one by one, instead of all of them.
    production: { plugins: ["react-native-paper/babel"] },
    test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
  },
}
