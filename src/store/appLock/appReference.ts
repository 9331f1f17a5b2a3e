import { createAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { truncateText } from '../../utils/truncateText';

/** With the caps on both lists, this keeps each stored slice below 512 KB. */
const MAX_LABEL_LENGTH = 64;

/** The label is stored so that a prompt or an event can name the app at once, even a removed one. */
export const appReferenceSchema = z.object({ packageName: z.string(), label: z.string() });

export type AppReference = z.infer<typeof appReferenceSchema>;

export function createAppReference({ packageName, label }: AppReference): AppReference {
  return { packageName, label: truncateText(label, MAX_LABEL_LENGTH) };
}

/** The payload lists every installed app. */
export const installedAppsListed = createAction<AppReference[]>('appLock/installedAppsListed');

/** A label changes with an update of its app, and with the system language. */
export function updateLabels(drafts: AppReference[], installedApps: AppReference[]): void {
  const appsByName = new Map(installedApps.map((app) => [app.packageName, app]));
  for (const draft of drafts) {
    const installedApp = appsByName.get(draft.packageName);
    if (installedApp) {
      draft.label = createAppReference(installedApp).label;
    }
  }
}
