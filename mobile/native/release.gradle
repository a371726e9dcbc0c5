// Applied at the end of the generated app/build.gradle. The settings are read as Gradle runs, so no
// file holds a password, and a project that was generated earlier keeps no old build number.
def keystore = System.getenv("ANDROID_KEYSTORE")
def keystorePassword = System.getenv("ANDROID_KEYSTORE_PASSWORD")

android {
    defaultConfig {
        versionCode = (System.getenv("BUILD_NUMBER") ?: "1").toInteger()
    }
    signingConfigs {
        release {
            storeFile = keystore ? new File(keystore) : null
            storePassword = keystorePassword
            keyAlias = System.getenv("ANDROID_KEY_ALIAS")
            keyPassword = System.getenv("ANDROID_KEY_PASSWORD") ?: keystorePassword
        }
    }
    buildTypes {
        release {
            signingConfig = signingConfigs.release
        }
    }
}

def checkReleaseSettings = tasks.register("checkReleaseSettings", Exec) {
    workingDir = rootDir.parentFile
    commandLine "node", "native/checkAndroidRelease.js"
}

tasks.configureEach { task ->
    if (task.name == "preReleaseBuild") task.dependsOn(checkReleaseSettings)
    // React Native's task watches neither core/ nor the server's address, and would reuse an old bundle.
    if (task.name == "createBundleReleaseJsAndAssets") task.outputs.upToDateWhen { false }
}
