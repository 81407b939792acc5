const { existsSync } = require("node:fs");
const { join } = require("node:path");

const googleFiles = { android: "./google-services.json", ios: "./GoogleService-Info.plist" };

/** Crashlytics is built in only when both files from the Firebase console are in this folder. */
const hasGoogleFiles = Object.values(googleFiles).every((path) => existsSync(join(__dirname, path)));

module.exports = { googleFiles, hasGoogleFiles };
