export const intruders = {
  viewer: {
    position: '{{itemNumber}} of {{itemCount}}',
    previous: 'Previous',
    next: 'Next',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    zoomLevel: '{{percent}}%',
    damagedTitle: 'This photo can’t be opened',
    damagedMessage: 'Its file is damaged, or this phone can’t show its format.',
  },
} as const;
