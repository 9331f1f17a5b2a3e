# The date of the last change to this directory. A build with feeds uses their download date.
listVersion: 20270109

entries:
  - name: smsAndAccessibility
    kind: permissionCombo
    category: permissions
    severity: 1
    values: [READ_SMS|RECEIVE_SMS|SEND_SMS+BIND_ACCESSIBILITY_SERVICE]
  - name: deviceAdminAndOverlay
    kind: permissionCombo
    category: permissions
    severity: 1
    values: [BIND_DEVICE_ADMIN+SYSTEM_ALERT_WINDOW]
  - name: recordingAndBootStart
    kind: permissionCombo
    category: permissions
    severity: 1
    values: [CAMERA+RECORD_AUDIO+RECEIVE_BOOT_COMPLETED]

  # These directories hold tokens for certificate authorities, never pages for people.
  - name: Page in a certificate validation directory
    kind: urlPattern
    category: phishing
    severity: 3
    values: [/.well-known/acme-challenge/, /.well-known/pki-validation/]
    report: https://www.netcraft.com/blog/the-hidden-well-known-phishing-sites/

  - name: A-Spy
    kind: package
    category: stalkerware
    severity: 3
    values: [com.sec.android.sipibuz]
    report: https://github.com/AssoEchap/stalkerware-indicators/pull/113
  - name: BadBazaar
    kind: package
    category: spyware
    severity: 3
    values: [org.telegram.FlyGram, org.thoughtcrime.securesmsplus]
    report: https://github.com/eset/malware-ioc/blob/42a8b08acf13c159e213687b94230b33607a18c2/gref/README.adoc
  - name: CallSMSTracker
    kind: package
    category: stalkerware
    severity: 3
    values: [com.gcm_call_sms_tracker.updated]
    report: https://github.com/AssoEchap/stalkerware-indicators/issues/20
  - name: Cerberus
    kind: package
    category: monitoring
    severity: 2
    values: [com.lsdroid.cerberus.enterprise, com.lsdroid.lsp]
    report: https://github.com/AssoEchap/stalkerware-indicators/pull/142
  - name: GravityRAT
    kind: package
    category: spyware
    severity: 3
    values: [eu.siacs.bingechat, eu.siacs.chatico]
    report: https://github.com/eset/malware-ioc/blob/5265212ba43635b8adfc6963db865a058779cb29/gravityrat/README.adoc
  - name: Hoverwatch
    kind: package
    category: stalkerware
    severity: 3
    values: [com.android.core.mntan]
    report: https://github.com/sebdraven/stalkerwares_analyses/blob/334ce496b9179096c045403df063223a605fc24a/hoverwatch/hoverwatch_analysis.md
  - name: iKeyMonitor
    kind: package
    category: stalkerware
    severity: 3
    values: [com.android.internet.a20251031, com.sec.android.internet.im.service.im20210815]
    report: https://github.com/sebdraven/stalkerwares_analyses/blob/5f8f7ac0de8356aab1e97ab49243c4a2a000b042/ikeymonitor/ikeymonitor_v19.1_delta.md
  - name: Kamran
    kind: package
    category: spyware
    severity: 3
    values: [com.kamran.hunzanews]
    report: https://github.com/eset/malware-ioc/blob/e2e2b630813f71bd8ade3645b724b6dcf8860005/kamran/README.adoc
  - name: Mobile Tracker Free
    kind: package
    category: stalkerware
    severity: 3
    values: [phone.monitor2026]
    report: https://github.com/sebdraven/stalkerwares_analyses/blob/423b33fdfc65859ccc06fca5ab7e54c009f82d6b/mobile_tracker_free/README.md
  - name: Snoopza
    kind: package
    category: stalkerware
    severity: 3
    values: [com.android.core.mngp]
    report: https://github.com/AssoEchap/stalkerware-indicators/issues/6
