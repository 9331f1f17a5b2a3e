export const shell = {
  tabs: { home: 'Home', antiTheft: 'Anti-Theft', privacy: 'Privacy', scan: 'Scan', more: 'More' },
  guard: {
    title: 'Lapwing is running',
    running: 'Tap to see what is on.',
    listening: 'The microphone is used to hear claps. No sound is saved.',
  },
  crash: {
    title: 'This screen stopped working',
    message: 'Your alarms and your data are not affected.',
  },
  storage: {
    writeFailedTitle: 'Changes are not being saved',
    writeFailedMessage: 'Free up space on this phone. Lapwing keeps trying.',
    unreadableTitle: 'Some saved data can’t be read',
    unreadableMessage: 'It has been left as it is. Check your settings.',
    repair: 'Repair',
    repairTitle: 'Repair saved data?',
    repairMessage:
      'Lapwing reads it again. Settings and logs that are still damaged are set aside and start afresh. Your PIN and vault are not affected.',
  },
  privacy: {
    subtitle: 'Your apps, files and sensors',
    vaultOnlySubtitle: 'Your private files',
    metrics: {
      lockedApps_one: 'Locked app',
      lockedApps_other: 'Locked apps',
      noneLocked: '0 of {{lockCount}}',
      vaultItems_one: 'Vault item',
      vaultItems_other: 'Vault items',
      backedUp: 'Backed up',
      toReview: 'To review',
      notChecked: 'Not checked',
    },
    keepPrivate: 'Keep private',
    keepWatch: 'Keep watch',
  },
  more: {
    subtitle: 'Protection, learning and settings',
    protection: 'Protection',
    phoneAndYou: 'Phone and you',
  },
} as const;
