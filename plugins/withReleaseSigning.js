// Expo's template signs an Android release with a debug key that everyone has, so anyone could sign an
// update that reads the journal. This signs it with the owner's key, or refuses to build it.
const { withAppBuildGradle } = require('expo/config-plugins');

const DEBUG_KEY_IN_RELEASE = /(\brelease \{)(\s*\/\/.*)*\s*signingConfig signingConfigs\.debug/;

// It comes last in the file, so it holds whatever the template says above it.
const SIGNING = `
def missingSigning = ['STORE_FILE', 'STORE_PASSWORD', 'KEY_ALIAS', 'KEY_PASSWORD']
    .collect { 'DRINK_TRACKER_' + it }
    .findAll { !project.findProperty(it) }

android {
    signingConfigs {
        release {
            if (missingSigning.isEmpty()) {
                storeFile file(DRINK_TRACKER_STORE_FILE)
                storePassword DRINK_TRACKER_STORE_PASSWORD
                keyAlias DRINK_TRACKER_KEY_ALIAS
                keyPassword DRINK_TRACKER_KEY_PASSWORD
            }
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.release
        }
    }
}

gradle.taskGraph.whenReady { graph ->
    def isRelease = [':app:packageRelease', ':app:packageReleaseBundle'].any { graph.hasTask(it) }
    if (isRelease && !missingSigning.isEmpty()) {
        throw new GradleException('A release needs your own signing key. Set ' +
            missingSigning.join(', ') + ' in ~/.gradle/gradle.properties: see docs/phones.md.')
    }
}
`;

module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    const template = mod.modResults.contents.replace(SIGNING, '');
    mod.modResults.contents = template.replace(DEBUG_KEY_IN_RELEASE, '$1') + SIGNING;
    return mod;
  });
