import { LESSON_IDS } from '../../../src/services/courses/catalog';
import { getRelatedFeature } from '../../../src/services/courses/relatedFeatures';
import { startFakeProcess, type FakePlatform } from '../../fakes/fakeDevice';
import { createTestDevice } from '../../support/startApp';

function getLessonIdsWithoutFeature(platform: FakePlatform) {
  const { ports } = startFakeProcess(createTestDevice(platform));
  return LESSON_IDS.filter((lessonId) => getRelatedFeature(lessonId, ports) === null);
}

describe('getRelatedFeature', () => {
  it('returns a feature for every lesson on Android', () => {
    expect(getLessonIdsWithoutFeature('android')).toEqual([]);
  });

  it('returns null for the features that iOS lacks', () => {
    expect(getLessonIdsWithoutFeature('ios')).toEqual([
      'reading-links',
      'after-a-scam',
      'two-step-sign-in',
      'after-theft',
      'finding-stalkerware',
      'everyday-permissions',
      'special-access',
      'choosing-apps',
    ]);
  });
});
