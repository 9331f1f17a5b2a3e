export const SENSITIVITIES = ['low', 'med', 'high'] as const;

export type Sensitivity = (typeof SENSITIVITIES)[number];
