/** Distances in dp. Screens and cards are padded by `large`; their children are `medium` apart. */
export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, extraLarge: 24 } as const;

export const radius = { badge: 8, chip: 12, button: 14, card: 16, key: 18, sheet: 24 } as const;

export const MIN_TOUCH_TARGET_SIZE = 48;

/** Horizontal padding of rows, banners and fields, in dp. */
export const ROW_PADDING = 14;
