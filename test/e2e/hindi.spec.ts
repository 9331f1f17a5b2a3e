import { test, type Preview } from './preview';
import { DEMO_PIN } from '../../dev/demoPin';
import { readLessons } from '../../scripts/courses/readLessons';
import { getOption } from '../support/quizOptions';

/** Opens the screen behind the row `title`, checks it and goes back. */
async function checkFeature(preview: Preview, name: string, title: string, expectedText: string) {
  await preview.pressButton(new RegExp(`^${title}`));
  await preview.checkScreen(`hindi-${name}`, expectedText);
  await preview.pressButton('वापस');
}

test.beforeEach(async ({ preview }) => {
  await preview.openDemo();
  await preview.pressButton('Settings');
  await preview.pressControl('radio', 'हिन्दी');
  await preview.pressButton('वापस');
});

test('every tab is in Hindi', async ({ preview }) => {
  await preview.checkScreen('hindi-home', 'हाल की गतिविधि');
  await preview.openTab('एंटी-थेफ़्ट');
  await preview.checkScreen('hindi-anti-theft', '1 अलार्म चालू');
  await checkFeature(preview, 'alarm-settings', 'मोशन अलार्म की सेटिंग', 'संवेदनशीलता');
  await preview.openTab('प्राइवेसी');
  await preview.checkScreen('hindi-privacy', 'निजी रखें');
  await checkFeature(preview, 'vault', 'वॉल्ट', 'दस्तावेज़');
  await checkFeature(preview, 'hardware', 'हार्डवेयर मॉनिटर', 'पिछले 7 दिन');
  await preview.openTab('स्कैन');
  await preview.checkScreen('hindi-scan', 'रूट जाँच');
  await preview.openTab('अन्य');
  await preview.checkScreen('hindi-more', 'फ़ोन और आप');
  await checkFeature(preview, 'spam', 'स्पैम फ़िल्टर', 'SMS मैसेज');
  await checkFeature(preview, 'battery', 'बैटरी', 'औसत खपत');
  await checkFeature(preview, 'settings', 'सेटिंग', 'पिन या पासवर्ड बदलें');
});

test('a theft alarm can be stopped in Hindi', async ({ preview }) => {
  await preview.setSimulatorCheckbox('Plugged in', true);
  await preview.openTab('एंटी-थेफ़्ट');
  await preview.pressControl('switch', 'चार्जर अलार्म');
  await preview.checkScreen('hindi-countdown', 'चार्जर लगा रहने दें');
  await preview.pressSimulatorButton('Skip 10 s');
  await preview.checkScreen('hindi-locked', 'Lapwing लॉक है');
  await preview.setSimulatorCheckbox('Plugged in', false);
  await preview.checkScreen('hindi-alarm', 'इस फ़ोन का चार्जर हटाया गया');
  for (const key of [...DEMO_PIN, 'पुष्टि करें']) {
    await preview.pressButton(key);
  }
  await preview.getText('इस फ़ोन का चार्जर हटाया गया').waitFor({ state: 'hidden' });
});

test('the quiz of a lesson can be passed in Hindi', async ({ preview }) => {
  const [firstQuestion, ...otherQuestions] = readLessons('hi')['scam-texts'].quiz;
  await preview.openTab('अन्य');
  await preview.pressButton(/^कोर्स/);
  await preview.checkScreen('hindi-courses', 'सभी कोर्स');
  await preview.pressButton(/^ठगी के मैसेज और लिंक/);
  await preview.pressButton(/^ठगी वाले मैसेज पहचानें/);
  await preview.checkScreen('hindi-lesson', 'पाठ 1/3');
  await preview.pressButton('क्विज़ शुरू करें');
  await preview.pressButton(getOption(firstQuestion, true).text);
  await preview.checkScreen('hindi-quiz', 'सही जवाब');
  for (const question of otherQuestions) {
    await preview.pressButton('अगला सवाल');
    await preview.pressButton(getOption(question, true).text);
  }
  await preview.pressButton('नतीजा देखें');
  await preview.checkScreen('hindi-quiz-result', '5 में से 5 सही');
});
