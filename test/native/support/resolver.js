const rn = require('@react-native/jest-preset/jest/resolver');
const reanimated = require('react-native-reanimated/jest/resolver');

// Node finds their CommonJS builds, which spares Babel several hundred files.
const SENTRY_PARTS = /^@sentry\/(?!react-native)/;

module.exports = (request, options) =>
  SENTRY_PARTS.test(request)
    ? require.resolve(request, { paths: [options.basedir] })
    : reanimated(request, {
        ...options,
        defaultResolver: (r, o) => rn(r, { ...o, defaultResolver: options.defaultResolver }),
      });
