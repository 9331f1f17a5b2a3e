import { createActivityControl } from '../../../src/adapters/android/activityControl';

it('passes the notification text of the alarm screen', () => {
  const binding = { showAlarmScreen: jest.fn() };

  createActivityControl(binding).showAlarmScreen({ title: 'Alarm', body: 'Tap to stop' });

  expect(binding.showAlarmScreen).toHaveBeenCalledWith('Alarm', 'Tap to stop');
});
