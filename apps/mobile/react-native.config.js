const { hasGoogleFiles } = require("./google-files");

const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: hasGoogleFiles
    ? {}
    : { "@react-native-firebase/app": unlinked, "@react-native-firebase/crashlytics": unlinked },
};
