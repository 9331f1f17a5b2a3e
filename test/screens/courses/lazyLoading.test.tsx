import { openTab, pressButton, renderApp } from '../../support/renderApp';
import { startApp } from '../../support/startApp';

// Each factory records the first load and returns the real module.
const mockLoadedModules: string[] = [];
jest.mock('react-native-markdown-display', () => {
  mockLoadedModules.push('markdown');
  return jest.requireActual('react-native-markdown-display');
});
jest.mock('../../../assets/generated/lessons.en.json', () => {
  mockLoadedModules.push('lessons');
  return jest.requireActual('../../../assets/generated/lessons.en.json');
});

it('loads each module on the first screen that needs it', async () => {
  await renderApp(await startApp());
  await openTab('More');
  expect(mockLoadedModules).toEqual([]);

  await pressButton(/Courses/);
  expect(mockLoadedModules).toEqual(['lessons']);

  await pressButton('Start learning');
  expect(mockLoadedModules).toEqual(['lessons', 'markdown']);
});
