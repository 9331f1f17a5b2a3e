export const onboarding = {
  title: 'Lapwing keeps watch over your phone',
  message: 'Alarms for theft, locks for what is private, and checks for threats and scams.',
  privacyNote: 'No account. Nothing is uploaded.',
  start: 'Get started',
  skip: 'Skip for now',
  allowedContinue: 'Allowed. Continue',
  credentialTitle: 'Lock Lapwing',
  biometric: {
    title: 'Unlock with a touch',
    message:
      'Use your fingerprint to open Lapwing and stop alarms. Every fingerprint saved on this phone will work.',
    notEnrolled:
      'This phone has no fingerprint set up. You can add one later and turn it on in Settings.',
    enable: 'Use fingerprint',
  },
  face: {
    title: 'Unlock with a glance',
    message:
      'Use your face to open Lapwing and stop alarms. Every face saved on this phone will work.',
    notEnrolled: 'This phone has no face saved. You can add one later and turn it on in Settings.',
    enable: 'Use face unlock',
  },
  permissions: {
    notifications: {
      title: 'Know when it matters',
      message: 'Lapwing tells you when it finds a threat or when an alarm stops working.',
      action: 'Allow notifications',
      does: { title: 'Alerts about your security', detail: 'Made on this phone, as they happen' },
      never: { title: 'Never sends adverts', detail: 'No offers and no reminders to come back' },
    },
    microphone: {
      title: 'Find it with three claps',
      message: 'Lapwing needs the microphone to hear you clap, even when the phone is on silent.',
      action: 'Allow microphone',
      does: { title: 'Listens only while armed', detail: 'Or while you try the sensitivity' },
      never: { title: 'Never saves sound', detail: 'Sound is checked, then discarded' },
    },
    camera: {
      title: 'See who tried to get in',
      message: 'After three wrong attempts, Lapwing takes one photo with the front camera.',
      action: 'Allow camera',
      does: { title: 'Keeps photos encrypted', detail: 'They open only inside Lapwing' },
      never: { title: 'Never records video', detail: 'The camera opens for one photo' },
    },
    overlay: {
      title: 'Show up straight away',
      message: 'Alarms, locks and warnings must appear on top of whatever is on screen.',
      action: 'Allow display over apps',
      does: { title: 'Appears when needed', detail: 'For an alarm, a locked app or a bad link' },
      never: { title: 'Never blocks emergency calls', detail: 'They stay one tap away' },
    },
    deviceAdmin: {
      title: 'Guard the lock screen',
      message:
        'As a device admin, Lapwing notices wrong screen-lock attempts and can lock a lost phone.',
      action: 'Activate device admin',
      does: { title: 'Counts attempts, locks the screen', detail: 'It cannot see what is typed' },
      never: { title: 'Never erases your phone', detail: 'Lapwing does not ask for that right' },
    },
    sms: {
      title: 'Reach a lost phone by text',
      message:
        'A contact you trust can ring or lock this phone with a text. Lapwing can also spot scam texts.',
      action: 'Allow SMS',
      does: {
        title: 'Checks texts as they arrive',
        detail: 'Replies only to your trusted contacts',
      },
      never: { title: 'Never opens your inbox', detail: 'Earlier texts stay unread' },
    },
    accessibility: {
      title: 'Lock apps and check links',
      message: 'App Lock, Uninstall Guard and Link Protection use Android’s accessibility service.',
      action: 'Agree and open settings',
      does: {
        title: 'Sees open apps and links',
        detail: 'And which app an uninstall screen names',
      },
      never: {
        title: 'Never keeps other text',
        detail: 'Nothing on your screen leaves this phone',
      },
    },
    usageAccess: {
      title: 'Spot apps that listen in',
      message: 'Usage access shows which apps were running when the camera or microphone came on.',
      action: 'Allow usage access',
      does: { title: 'Sees when apps run', detail: 'To name the likely user of a sensor' },
      never: { title: 'Never sees inside apps', detail: 'Only their names and times' },
    },
  },
} as const;
