import { findComponentProblems } from '../../../scripts/native/components';
import { parseSubclasses } from '../../../scripts/native/kotlinDeclarations';
import { parseXml } from '../../../scripts/native/xml';

const RECEIVER_XML = `
  <receiver android:name=".sms.SmsReceiver" android:exported="true"
    android:permission="android.permission.BROADCAST_SMS">
    <intent-filter><action android:name="android.provider.Telephony.SMS_RECEIVED" /></intent-filter>
  </receiver>`;

function findProblems({
  componentXml = RECEIVER_XML,
  classText = 'class SmsReceiver : BroadcastReceiver()',
  permissions = ['android.permission.RECEIVE_SMS'],
}) {
  const subclasses = parseSubclasses({ text: `package expo.modules.lapwing.sms\n${classText}` });
  const manifest = parseXml(`<manifest><application>${componentXml}</application></manifest>`);
  return findComponentProblems(manifest, subclasses, permissions);
}

it('accepts a complete receiver', () => {
  expect(findProblems({})).toEqual([]);
});

it.each([
  ['has no Kotlin class', { classText: '' }],
  ['is missing from AndroidManifest.xml', { componentXml: '' }],
  ['needs uses-permission android.permission.RECEIVE_SMS', { permissions: [] }],
  ['needs android:exported', { componentXml: RECEIVER_XML.replace('android:exported="true"', '') }],
  [
    'needs android:permission android.permission.BROADCAST_SMS',
    { componentXml: RECEIVER_XML.replace('BROADCAST_SMS', 'VIBRATE') },
  ],
])('reports a receiver that %s', (expectedProblem, overrides) => {
  expect(findProblems(overrides)).toEqual([
    `Component expo.modules.lapwing.sms.SmsReceiver ${expectedProblem}`,
  ]);
});

it('reports a foreground service type without its permission', () => {
  const problems = findProblems({
    componentXml: `<service android:name=".sms.SmsService" android:exported="false"
      android:foregroundServiceType="specialUse" />`,
    classText: 'class SmsService : Service()',
    permissions: ['android.permission.FOREGROUND_SERVICE'],
  });

  expect(problems).toEqual([expect.stringContaining('FOREGROUND_SERVICE_SPECIAL_USE')]);
});
