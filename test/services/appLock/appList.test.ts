import { createAppList, groupApps } from '../../../src/services/appLock/appList';
import { createAppSearch } from '../../../src/services/appLock/appSearch';
import { createInstalledApp } from '../../builders';

const ROLES = { lapwing: 'lapwing', dialer: 'essential', settings: 'settings' };
const APPS = [
  { packageName: 'notes', label: 'notes' },
  { packageName: 'com.whatsapp', label: 'WhatsApp' },
  { packageName: 'settings', label: 'Settings' },
  { packageName: 'dialer', label: 'Phone' },
  { packageName: 'school', label: 'École' },
  { packageName: 'com.example.harbourbank', label: 'Harbour' },
  { packageName: 'lapwing', label: 'Lapwing' },
  { packageName: 'keyboard', label: 'Keyboard', hasLauncherIcon: false },
].map(createInstalledApp);

function getLabels(apps) {
  return apps.map((app) => app.label);
}

function createGroups(lockedNames = []) {
  return groupApps(createAppList(APPS, ROLES), new Set(lockedNames));
}

describe('the app list', () => {
  it('holds the other apps on the launcher in alphabetical order', () => {
    expect(getLabels(createAppList(APPS, ROLES)).join()).toBe(
      'École,Harbour,notes,Phone,Settings,WhatsApp',
    );
  });

  it('suggests Settings first', () => {
    expect(getLabels(createGroups().suggested)).toEqual(['Settings', 'Harbour', 'WhatsApp']);
  });

  it('stops suggesting a locked app', () => {
    expect(getLabels(createGroups(['settings']).suggested)).toEqual(['Harbour', 'WhatsApp']);
  });

  it('does not offer the dialer', () => {
    expect(getLabels(createGroups().other)).toEqual(['École', 'notes']);
  });

  it('keeps a locked app that has become the dialer', () => {
    expect(getLabels(createGroups(['dialer']).locked)).toEqual(['Phone']);
  });
});

describe('the search', () => {
  it.each([
    ['CAFE', 'Café'],
    ['café', 'CAFE'],
    ['cafe\u0301', 'Caf\u00e9'],
    ['istanbul', 'İstanbulkart'],
    ['lodz', 'Łódź'],
    ['strasse', 'Straße'],
    ['ｍａｐｓ', 'Maps'],
    [' bank  harbour ', 'Harbour Bank'],
    ['playstore', 'Play Store'],
    ["joe's", 'Joe’s Pizza'],
    ['कैमरा', 'कैमरा'],
    ['c++ (', 'C++ (Course)'],
    ['', 'Notes'],
  ])('matches %j with %j', (query, label) => {
    expect(createAppSearch([{ label }])(query)).toEqual([{ label }]);
  });

  it.each([
    ['harbour mail', 'Harbour Bank'],
    ['.*', 'Notes'],
    ['कमरा', 'कैमरा'],
  ])('does not match %j with %j', (query, label) => {
    expect(createAppSearch([{ label }])(query)).toEqual([]);
  });
});
