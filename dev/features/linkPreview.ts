import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import {
  linkProtectionToggled,
  MAX_LINK_BLOCK_COUNT,
  selectLinkWarning,
} from '../../src/store/links/linksSlice';
import { allowDomain, checkUrl } from '../../src/store/links/linkThunks';
import { rejectLink } from '../../src/store/links/warningThunks';
import { FAKE_THREATS } from '../../test/fakes/fakeSignatures';
import type { PreviewFeature } from '../previewFeature';
import { createButton } from '../simulatorControls';

/** `paypal.com` with a Cyrillic `а`. */
const HOMOGRAPH_URL = 'https://xn--pypal-4ve.com/signin';
const DEMO_INTERVAL_MS = 15 * HOUR_MS + 7 * MINUTE_MS;
const REDIRECT_HOSTS = ['short', 'clicks', 'offers', 'bonus', 'you-won'].map(
  (name) => `${name}.example`,
);
const SCAM_DOMAINS = [
  'royalmail-fee.example',
  FAKE_THREATS.phishingDomain,
  'paypal.com.customer-service-centre.account-review.example',
  FAKE_THREATS.spywareDomain,
];
const FULL_LOG_URLS = Array.from(
  { length: MAX_LINK_BLOCK_COUNT },
  (_, index) => `m${index}.${SCAM_DOMAINS[index % SCAM_DOMAINS.length]}`,
);

export const linkPreview: PreviewFeature = {
  isAndroidOnly: true,
  addDemoData: async ({ clock, linkSource }, store) => {
    async function rejectWarning(url: string, showUrl: (url: string) => void): Promise<void> {
      showUrl(url);
      // The listener's own check started first, so it has ended when this one has.
      await store.dispatch(checkUrl(url));
      const warning = selectLinkWarning(store.getState());
      if (warning !== null) {
        store.dispatch(rejectLink(warning));
      }
      clock.wallTimeMs += DEMO_INTERVAL_MS;
    }
    const openUrl = (url: string): void => linkSource.openUrl(url);
    const receiveUrl = (url: string): void => linkSource.showMessageUrls([url]);

    clock.wallTimeMs -= 3 * DEMO_INTERVAL_MS + 2 * HOUR_MS;
    store.dispatch(linkProtectionToggled(true));
    store.dispatch(allowDomain('intranet.harbourclinic.example'));
    await rejectWarning('http://203.0.113.24/prize', openUrl);
    await rejectWarning(`${FAKE_THREATS.phishingDomain}/pay`, receiveUrl);
    await rejectWarning('netflix-billing.example/update', receiveUrl);
    await rejectWarning(HOMOGRAPH_URL, openUrl);
  },
  getSimulatorSections: ({ linkSource }) => [
    {
      title: 'Links',
      status: linkSource.isReading() ? 'Links are being read' : 'Link Protection is off',
      controls: [
        {
          type: 'text',
          label: 'Open in the browser',
          defaultText: HOMOGRAPH_URL,
          onSubmit: (url) => linkSource.openUrl(url),
        },
        {
          type: 'text',
          label: 'Show link in a chat',
          defaultText: 'dhl-redelivery.example/fee',
          onSubmit: (url) => linkSource.showMessageUrls([url]),
        },
        createButton('Redirect four times', () =>
          REDIRECT_HOSTS.forEach((host) => linkSource.redirectToUrl(host)),
        ),
        createButton('Fill the blocked links', () => linkSource.showMessageUrls(FULL_LOG_URLS)),
      ],
    },
  ],
};
