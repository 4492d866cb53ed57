const { withAppBuildGradle, withXcodeProject } = require('expo/config-plugins');

const MESSAGE =
  'A release build needs Crashlytics. Set GOOGLE_SERVICES_JSON and GOOGLE_SERVICE_INFO_PLIST, then prebuild again.';
const XCODE_PHASE_NAME = 'Require Crashlytics';
const XCODE_SCRIPT = `if [ "$CONFIGURATION" = Release ]; then echo "error: ${MESSAGE}"; exit 1; fi`;
const GRADLE_SCRIPT = `
tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    doFirst { throw new GradleException('${MESSAGE}') }
}
`;

/**
 * Fails the release build of projects that were generated without Firebase, since that app would crash at launch.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => withXcodeProject(withAppBuildGradle(config, blockGradleRelease), blockXcodeRelease);

function blockGradleRelease(config) {
  if (!config.modResults.contents.includes(GRADLE_SCRIPT)) config.modResults.contents += GRADLE_SCRIPT;
  return config;
}

function blockXcodeRelease(config) {
  const project = config.modResults;
  if (!project.pbxItemByComment(XCODE_PHASE_NAME, 'PBXShellScriptBuildPhase')) {
    const script = { shellPath: '/bin/sh', shellScript: XCODE_SCRIPT };
    project.addBuildPhase([], 'PBXShellScriptBuildPhase', XCODE_PHASE_NAME, project.getFirstTarget().uuid, script);
  }
  return config;
}
