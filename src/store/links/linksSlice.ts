import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { LINK_ORIGINS } from '../../ports/linkSource';
import { linkThreatSchema } from '../../services/links/linkThreat';
import { foregroundChanged } from '../app/appSlice';

export const MAX_LINK_BLOCK_COUNT = 150;
export const MAX_ALLOWED_DOMAIN_COUNT = 500;
const MAX_PATH_LENGTH = 100;
const MAX_EXEMPTION_COUNT = 50;

export const linkSettingsSchema = z.object({
  isEnabled: z.boolean(),
  /** Newest first. `domain` is in ASCII. */
  allowlist: z.array(z.object({ domain: z.string(), displayDomain: z.string() })),
});

export const linkBlockSchema = z.object({
  id: z.string(),
  threat: linkThreatSchema,
  path: z.string(),
  origin: z.enum(LINK_ORIGINS),
  packageName: z.string(),
  occurredAtMs: z.number(),
});

export type LinkSettings = z.infer<typeof linkSettingsSchema>;
export type AllowedDomain = LinkSettings['allowlist'][number];
export type LinkBlock = z.infer<typeof linkBlockSchema>;

/** `host` causes no warning until the time since boot reaches `untilElapsedMs`. */
interface Exemption {
  host: string;
  untilElapsedMs: number;
}

interface LinksState {
  isSupported: boolean;
  settings: LinkSettings;
  /** Newest first. */
  blocks: LinkBlock[];
  warning: LinkBlock | null;
  exemptions: Exemption[];
}

const initialState: LinksState = {
  isSupported: false,
  settings: { isEnabled: false, allowlist: [] },
  blocks: [],
  warning: null,
  exemptions: [],
};

export const linksSlice = createSlice({
  name: 'links',
  initialState,
  reducers: {
    linkSettingsLoaded(state, action: PayloadAction<LinkSettings>) {
      state.settings = action.payload;
    },
    linkBlocksLoaded(state, action: PayloadAction<LinkBlock[]>) {
      state.blocks = action.payload;
    },
    linkSourceDetected(state) {
      state.isSupported = true;
    },
    linkProtectionToggled(state, action: PayloadAction<boolean>) {
      state.settings.isEnabled = action.payload;
    },
    domainAllowed(state, action: PayloadAction<AllowedDomain>) {
      state.settings.allowlist.unshift(action.payload);
    },
    allowedDomainRemoved({ settings }, action: PayloadAction<string>) {
      settings.allowlist = settings.allowlist.filter(({ domain }) => domain !== action.payload);
    },
    linkBlocked(state, { payload }: PayloadAction<LinkBlock>) {
      const block = { ...payload, path: payload.path.slice(0, MAX_PATH_LENGTH) };
      // Reading the draft would create a proxy for every block.
      state.blocks = [block, ...original(state).blocks].slice(0, MAX_LINK_BLOCK_COUNT);
      // An open page is more urgent than a link that nobody has tapped.
      if (state.warning === null || block.origin === 'addressBar') {
        state.warning = block;
      }
    },
    linkBlocksCleared(state) {
      state.blocks = [];
    },
    linkWarningAnswered(state, action: PayloadAction<Exemption>) {
      state.warning = null;
      state.exemptions = [action.payload, ...state.exemptions].slice(0, MAX_EXEMPTION_COUNT);
    },
    linkWarningExpired(state) {
      state.warning = null;
    },
  },
  extraReducers: (builder) => {
    // A warning left with Home or Recents ends without an exemption, so the page warns again.
    builder.addCase(foregroundChanged, (state, { payload: isForeground }) => {
      if (!isForeground) {
        state.warning = null;
      }
    });
  },
  selectors: {
    selectIsLinkProtectionSupported: (state) => state.isSupported,
    selectLinkSettings: (state) => state.settings,
    selectIsLinkProtectionEnabled: (state) => state.settings.isEnabled,
    selectLinkBlocks: (state) => state.blocks,
    selectLinkWarning: (state) => state.warning,
    selectIsHostExempt: (state, host: string, elapsedMs: number) =>
      state.exemptions.some((entry) => entry.host === host && elapsedMs < entry.untilElapsedMs),
  },
});

export const {
  allowedDomainRemoved,
  domainAllowed,
  linkBlocked,
  linkBlocksCleared,
  linkBlocksLoaded,
  linkProtectionToggled,
  linkSettingsLoaded,
  linkSourceDetected,
  linkWarningAnswered,
  linkWarningExpired,
} = linksSlice.actions;
export const {
  selectIsHostExempt,
  selectIsLinkProtectionEnabled,
  selectIsLinkProtectionSupported,
  selectLinkBlocks,
  selectLinkSettings,
  selectLinkWarning,
} = linksSlice.selectors;
