const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so launch does not pay for forms, the calendar or the chart.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The benchmark builds its bare screen with this same configuration.
if (process.env.BENCH_BASELINE) {
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, name === './App' ? './bench/Baseline' : name, platform);
}

module.exports = config;
