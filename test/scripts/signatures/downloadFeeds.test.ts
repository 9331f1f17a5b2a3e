import { readdirSync, utimesSync } from 'node:fs';
import path from 'node:path';

import { fetchSampleFeed, setUpTemporaryDirectory } from './sampleFeeds';
import { downloadFeeds } from '../../../scripts/signatures/downloadFeeds';
import { ALL_FEEDS } from '../../../scripts/signatures/feeds';

const getDirectory = setUpTemporaryDirectory();

it('saves every feed', async () => {
  await downloadFeeds(getDirectory(), fetchSampleFeed);

  const expectedPaths = ['stix2', ...ALL_FEEDS.map(({ filePath }) => path.normalize(filePath))];
  expect(readdirSync(getDirectory(), { recursive: true }).sort()).toEqual(expectedPaths.sort());
});

it('requests only the feeds that are out of date', async () => {
  await downloadFeeds(getDirectory(), fetchSampleFeed);
  utimesSync(path.join(getDirectory(), 'ioc.yaml'), 0, 0);
  const fetchUrl = jest.fn(fetchSampleFeed);

  await downloadFeeds(getDirectory(), fetchUrl);

  expect(fetchUrl.mock.calls.map(([url]) => path.basename(url))).toEqual(['ioc.yaml']);
});

describe.each([
  ['HTTP status 429', async () => new Response('', { status: 429 })],
  ['no valid entry', async () => new Response('<html>\n<p>Sign in to continue</p>\n</html>')],
  ['fetch failed', () => Promise.reject(new TypeError('fetch failed'))],
])('when the phishing feed ends in "%s"', (expectedMessage, fetchPhishingFeed) => {
  function runDownload() {
    return downloadFeeds(getDirectory(), (url) =>
      url.endsWith('.txt') ? fetchPhishingFeed() : fetchSampleFeed(url),
    );
  }

  it('names the cause', async () => {
    await expect(runDownload()).rejects.toThrow(expectedMessage);
  });

  it('writes no file', async () => {
    await runDownload().catch(() => {});

    expect(readdirSync(getDirectory())).toEqual([]);
  });
});
