// Without Firebase's files (see app.config.ts) its native SDK stays out of the build altogether.
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: process.env.GOOGLE_SERVICES_JSON
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
