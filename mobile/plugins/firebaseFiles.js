const android = process.env.GOOGLE_SERVICES_JSON;
const ios = process.env.GOOGLE_SERVICE_INFO_PLIST;

/** The paths of Firebase's configuration files. Its config plugins and native code fail without them. */
module.exports = { android, ios, isConfigured: Boolean(android || ios) };
