export const permissions = {
  needed: 'Permission needed',
  allow: 'Allow',
  reasons: {
    accessibility: 'Turn on Lapwing in Accessibility.',
    batteryExemption: 'Let Lapwing run in the background, or the phone may stop it.',
    camera: 'Allow the camera to photograph intruders.',
    contacts: 'Allow contacts so that people you know are never blocked.',
    deviceAdmin: 'Activate Lapwing as a device admin.',
    location: 'Location needed to read network name.',
    media: 'Allow photos and videos to move them from your gallery.',
    microphone: 'Allow the microphone to hear claps.',
    notificationAccess: 'Allow notification access to silence spam.',
    notifications: 'Allow notifications to get alerts.',
    overlay: 'Let Lapwing appear over other apps.',
    sms: 'Allow SMS to receive commands.',
    usageAccess: 'Allow usage access to tell which app was running.',
  },
  restricted: {
    link: 'Setting greyed out or restricted?',
    title: 'Allow restricted settings',
    message:
      'Android holds this setting back for apps installed outside a store. Open App info, tap ⋮ at the top, choose “Allow restricted settings”, then try again.',
    open: 'App info',
  },
} as const;
