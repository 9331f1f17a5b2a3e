# Used only by a build without feeds. Each report shows the library's class names.
- name: Adjust
  classPatterns: [com.adjust.sdk.]
  report: https://git.progress-linux.org/packages/fuchur/firefox/plain/mobile/android/docs/adjust.rst
- name: AppLovin
  classPatterns: [com.applovin.]
  report: https://github.com/airnativeextensions/ANE-Adverts-Mediation/issues/29
- name: AppsFlyer
  classPatterns: [com.appsflyer.]
  report: https://github.com/p2p-org/key-app-android/pull/1100
- name: Google AdMob
  classPatterns: [com.google.android.gms.ads.]
  report: https://github.com/googleads/googleads-mobile-unity/issues/3603
- name: Google Firebase Analytics
  classPatterns: [com.google.android.gms.measurement.]
  report: https://github.com/codehasan/Current-Activity/issues/44
- name: Meta Audience Network
  classPatterns: [com.facebook.ads.]
  report: https://github.com/firebase/flutterfire/issues/2538
- name: Unity Ads
  classPatterns: [com.unity3d.services.ads.]
  report: https://github.com/airnativeextensions/ANE-Adverts-Mediation/issues/29
