export const common = {
  appName: 'Lapwing',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  done: 'Done',
  off: 'Off',
  ok: 'OK',
  on: 'On',
  save: 'Save',
  tryAgain: 'Try again',
} as const;
