# Each report shows the library's class names.
- name: Adjust
  classPatterns: [com.adjust.sdk.]
  report: https://git.progress-linux.org/packages/fuchur/firefox/plain/mobile/android/docs/adjust.rst
- name: AppLovin
  classPatterns: [com.applovin.]
  report: https://github.com/airnativeextensions/ANE-Adverts-Mediation/issues/29
- name: AppMetrica
  classPatterns: [io.appmetrica.analytics.]
  report: https://github.com/appmetrica/appmetrica-sdk-android/blob/781a8859ed7d04aa08087169b145f65cb671113b/analytics/src/main/AndroidManifest.xml
- name: AppsFlyer
  classPatterns: [com.appsflyer.]
  report: https://github.com/p2p-org/key-app-android/pull/1100
- name: Braze
  classPatterns: [com.braze.]
  report: https://github.com/braze-inc/braze-android-sdk/blob/45cf18c0d6b1ec7b9d7b15de3daa74ea758286c2/android-sdk-ui/src/main/AndroidManifest.xml
- name: CleverTap
  classPatterns: [com.clevertap.android.sdk.]
  report: https://github.com/CleverTap/clevertap-android-sdk/blob/09239631fb953ab0b8d0664995857766e7c8808a/clevertap-core/src/main/AndroidManifest.xml
- name: Google AdMob
  classPatterns: [com.google.android.gms.ads.]
  report: https://github.com/googleads/googleads-mobile-unity/issues/3603
- name: Google Firebase Analytics
  classPatterns: [com.google.android.gms.measurement.]
  report: https://github.com/codehasan/Current-Activity/issues/44
- name: ironSource
  classPatterns: [com.ironsource.sdk.]
  report: https://github.com/VentaApps/ironsource
- name: Meta Audience Network
  classPatterns: [com.facebook.ads.]
  report: https://github.com/firebase/flutterfire/issues/2538
- name: Mintegral
  classPatterns: [com.mbridge.]
  report: https://github.com/AppLovin/AppLovin-MAX-SDK-Android/blob/c79d5fa88ae143a41257f39ebc04ac06301a6d3f/Mintegral/proguard-rules.pro
- name: OneSignal
  classPatterns: [com.onesignal.]
  report: https://github.com/OneSignal/OneSignal-Android-SDK/blob/5e579a86ae55388a2765b94982ebba6a195e4c8e/OneSignalSDK/onesignal/core/src/main/AndroidManifest.xml
- name: Radar
  classPatterns: [io.radar.sdk.]
  report: https://github.com/radarlabs/radar-sdk-android/blob/059ac547deadab33703b4b3754dd23de4cc2a649/sdk/src/main/AndroidManifest.xml
- name: Unity Ads
  classPatterns: [com.unity3d.services.ads.]
  report: https://github.com/airnativeextensions/ANE-Adverts-Mediation/issues/29
- name: Vungle
  classPatterns: [com.vungle.warren.]
  report: https://github.com/AppLovin/AppLovin-MAX-SDK-Android/blob/05abeb6a04ecf377e11824a31d18d2e1e39ed0ec/Vungle/proguard-rules.pro
