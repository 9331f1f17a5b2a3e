import {
  assessConnection,
  learnNetwork,
  MAX_KNOWN_NETWORK_COUNT,
} from '../../../src/services/scan/wifiCheck';
import { parseWifiCapabilities } from '../../../src/services/scan/wifiSecurity';
import { createWifiConnection } from '../../builders';

const NEW_BSSID = '02:00:5e:10:00:99';

function assessNetwork(overrides, knownNetworks = []) {
  return assessConnection(createWifiConnection(overrides), knownNetworks);
}

it.each([
  [null, 'unknown'],
  ['', 'unknown'],
  ['[WAPI-PSK-SMS4][ESS]', 'unknown'],
  ['[ESS]', 'open'],
  ['[WPS][ESS]', 'open'],
  ['[RSN-OWE_TRANSITION-CCMP][ESS]', 'open'],
  ['[RSN-OWE-CCMP][ESS][MFPR]', 'owe'],
  ['[WEP][ESS]', 'wep'],
  ['[WPA-PSK-TKIP][ESS]', 'wpa'],
  ['[WPA-EAP-TKIP][ESS]', 'wpa'],
  ['[WPA-PSK-TKIP][WPA2-PSK-CCMP][ESS]', 'wpa2'],
  ['[RSN-PSK-CCMP][ESS]', 'wpa2'],
  ['[WPA2-EAP/SHA1-CCMP][RSN-EAP/SHA1+EAP/SHA256-CCMP][ESS][MFPC]', 'wpa2'],
  ['[RSN-EAP/SHA256-CCMP][ESS][MFPR][MFPC]', 'wpa3'],
  ['[RSN-PSK+SAE-CCMP][ESS]', 'wpa3'],
  ['[RSN-EAP_SUITE_B_192-GCMP-256][ESS]', 'wpa3'],
])('parses the capabilities %j as %s', (capabilities, expected) => {
  expect(parseWifiCapabilities(capabilities)).toBe(expected);
});

it.each([
  ['unknown', '[WEP][ESS]', 'wep'],
  ['anyWpa', '[WPA-PSK-TKIP][ESS]', 'wpa'],
  ['anyWpa', '[RSN-PSK+SAE-CCMP][ESS]', 'anyWpa'],
  ['open', '[RSN-PSK-CCMP][ESS]', 'open'],
])('resolves reportedSecurity %s with %s to %s', (reportedSecurity, capabilities, expected) => {
  expect(assessNetwork({ reportedSecurity, capabilities }).security).toBe(expected);
});

it.each([
  [{ reportedSecurity: 'open' }, ['insecure']],
  [{ reportedSecurity: 'wep' }, ['insecure']],
  [{ reportedSecurity: 'owe' }, []],
  [{ reportedSecurity: 'unknown' }, []],
  [{ hasProxy: true }, ['proxy']],
  [{ userCertificateCount: 1 }, ['userCertificates']],
])('finds in %j the issues %j', (overrides, expected) => {
  expect(assessNetwork(overrides).issues).toEqual(expected);
});

describe('spoof detection', () => {
  it.each([
    ['wpa2', 'open', true],
    ['wpa2', 'owe', true],
    ['wpa3', 'wpa', true],
    ['anyWpa', 'wep', true],
    ['wpa2', 'wpa2', false],
    ['wpa3', 'wpa2', false],
    ['wpa3', 'anyWpa', false],
    ['anyWpa', 'wpa', false],
    ['wpa2', 'unknown', false],
    ['owe', 'open', false],
  ])('for a known %s network that is %s on a new BSSID is %s', (known, current, expected) => {
    const knownNetworks = learnNetwork([], assessNetwork({ reportedSecurity: known }));

    const { issues } = assessNetwork(
      { reportedSecurity: current, bssid: NEW_BSSID },
      knownNetworks,
    );

    expect(issues.includes('possibleSpoof')).toBe(expected);
  });

  it('does not flag a weaker security on a known BSSID', () => {
    const knownNetworks = learnNetwork([], assessNetwork({}));

    expect(assessNetwork({ reportedSecurity: 'wpa' }, knownNetworks).issues).toEqual([]);
  });

  it('is unchecked without the network name', () => {
    expect(assessNetwork({ ssid: null, bssid: null }).uncheckedIssues).toEqual(['possibleSpoof']);
  });

  it('never learns a flagged network', () => {
    const knownNetworks = learnNetwork([], assessNetwork({}));
    const spoof = assessNetwork({ reportedSecurity: 'wpa', bssid: NEW_BSSID }, knownNetworks);

    expect(learnNetwork(knownNetworks, spoof)).toEqual(knownNetworks);
  });

  it('evicts the least recent network at the cap', () => {
    const results = Array.from({ length: MAX_KNOWN_NETWORK_COUNT + 1 }, (_, index) =>
      assessNetwork({ ssid: `Network ${index}` }),
    );

    expect(results.reduce(learnNetwork, []).at(-1).ssid).toBe('Network 1');
  });
});
