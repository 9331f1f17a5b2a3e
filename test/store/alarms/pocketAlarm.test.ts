import { armAndWait, getModeStatus, getSoundingCauses, movePhone, startArmedApp } from './armedApp';

async function pullFromPocket(changes = {}) {
  const app = await startArmedApp('pocket', changes);
  app.device.sensorSource.setNear(true);
  await app.advanceTime(3000);
  app.device.sensorSource.setNear(false);
  await movePhone(app, 4);
  return app;
}

describe('the pocket alarm', () => {
  it('waits until proximity reads near', async () => {
    expect(getModeStatus(await startArmedApp('pocket'), 'pocket')).toBe('waitingForPocket');
  });

  it('reports a sensor that never reads near', async () => {
    const app = await startArmedApp('pocket');

    await app.advanceTime(30_000);

    expect(getModeStatus(app, 'pocket')).toBe('pocketNotDetected');
  });

  it('fires when the phone is pulled out', async () => {
    expect(getSoundingCauses(await pullFromPocket())).toEqual(['pocket']);
  });

  it.each([
    ['pocket', 'motion'],
    ['motion', 'pocket'],
  ])('turns %s off when %s is armed', async (firstMode, secondMode) => {
    const app = await startArmedApp(firstMode);

    await armAndWait(app, secondMode);

    expect(getModeStatus(app, firstMode)).toBe('off');
  });
});

describe('the pocket alarm with a 5 s delay', () => {
  it('is silent during the delay', async () => {
    expect(getSoundingCauses(await pullFromPocket({ delaySec: 5 }))).toEqual([]);
  });

  it('fires when the delay ends', async () => {
    const app = await pullFromPocket({ delaySec: 5 });

    await app.advanceTime(5000);

    expect(getSoundingCauses(app)).toEqual(['pocket']);
  });

  it('is cancelled by unlocking the phone', async () => {
    const app = await pullFromPocket({ delaySec: 5 });

    app.device.screenMonitor.emitEvent('deviceUnlocked');
    await app.advanceTime(5000);

    expect(getSoundingCauses(app)).toEqual([]);
  });
});
