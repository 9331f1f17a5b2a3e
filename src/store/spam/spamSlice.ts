import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  blockedItemSchema,
  capBlockedItems,
  getExpiryTimeMs,
  type BlockedItem,
} from '../../services/spam/blockedItems';
import { spamRuleSchema, type SpamChannel, type SpamRule } from '../../services/spam/spamRules';

export const spamSettingsSchema = z.object({
  enabledChannels: z.object({ sms: z.boolean(), notification: z.boolean() }),
  /** Newest first. */
  rules: spamRuleSchema.array(),
});

export const spamLogSchema = z.object({
  /** Newest first. */
  items: blockedItemSchema.array(),
  /** What was blocked since the last daily summary. */
  pendingSummary: z.object({ startedAtMs: z.number(), itemCount: z.number() }).nullable(),
});

interface SpamState {
  settings: z.infer<typeof spamSettingsSchema>;
  log: z.infer<typeof spamLogSchema>;
}

const initialState: SpamState = {
  settings: { enabledChannels: { sms: false, notification: false }, rules: [] },
  log: { items: [], pendingSummary: null },
};

/** Reading the draft would create a proxy for every item. */
function getItems(draft: SpamState): BlockedItem[] {
  return original(draft).log.items;
}

export const spamSlice = createSlice({
  name: 'spam',
  initialState,
  reducers: {
    spamSettingsLoaded(state, action: PayloadAction<SpamState['settings']>) {
      state.settings = action.payload;
    },
    spamLogLoaded(state, action: PayloadAction<SpamState['log']>) {
      state.log = action.payload;
    },
    channelToggled(state, action: PayloadAction<{ channel: SpamChannel; isEnabled: boolean }>) {
      state.settings.enabledChannels[action.payload.channel] = action.payload.isEnabled;
    },
    rulesChanged(state, action: PayloadAction<SpamRule[]>) {
      state.settings.rules = action.payload;
    },
    ruleDeleted(state, { payload: ruleId }: PayloadAction<string>) {
      state.settings.rules = state.settings.rules.filter(({ id }) => id !== ruleId);
    },
    itemBlocked(state, { payload: item }: PayloadAction<BlockedItem>) {
      state.log.items = capBlockedItems([item, ...getItems(state)]);
      state.log.pendingSummary ??= { startedAtMs: item.blockedAtMs, itemCount: 0 };
      state.log.pendingSummary.itemCount += 1;
    },
    itemRestored(state, { payload: itemId }: PayloadAction<string>) {
      state.log.items = getItems(state).map((item) =>
        item.id === itemId ? { ...item, isRestored: true } : item,
      );
    },
    itemDeleted(state, { payload: itemId }: PayloadAction<string>) {
      state.log.items = getItems(state).filter(({ id }) => id !== itemId);
    },
    retentionChecked(state, { payload: nowMs }: PayloadAction<number>) {
      state.log.items = getItems(state).filter((item) => getExpiryTimeMs(item) > nowMs);
    },
    spamLogCleared(state) {
      state.log = initialState.log;
    },
    summaryPosted(state) {
      state.log.pendingSummary = null;
    },
  },
  selectors: {
    selectSpamSettings: (state) => state.settings,
    selectSpamRules: (state) => state.settings.rules,
    selectSpamLog: (state) => state.log,
    selectBlockedItems: (state) => state.log.items,
  },
});

export const {
  channelToggled,
  itemBlocked,
  itemDeleted,
  itemRestored,
  retentionChecked,
  ruleDeleted,
  rulesChanged,
  spamLogCleared,
  spamLogLoaded,
  spamSettingsLoaded,
  summaryPosted,
} = spamSlice.actions;
export const { selectBlockedItems, selectSpamLog, selectSpamRules, selectSpamSettings } =
  spamSlice.selectors;
