import { expect, type Preview, test } from './preview';

const GRID_TEXT = /^\d+ items · /;

async function openVault(preview: Preview) {
  await preview.openDemo();
  await preview.openTab('Privacy');
  await preview.pressButton(/^Vault/);
}

async function confirmDeletion({ phone }: Preview) {
  await phone.getByRole('button', { name: 'Delete', exact: true }).last().click();
}

async function chooseOption(preview: Preview, name: RegExp) {
  await preview.pressButton('Vault options');
  await preview.pressButton(name);
}

async function openGalleryPicker(preview: Preview) {
  await preview.pressButton(/^Add/);
  await preview.pressButton(/^Gallery/);
}

test('the owner hides, views and unhides photos', async ({ preview }) => {
  await openVault(preview);
  await preview.checkScreen('vault-grid', GRID_TEXT);
  await preview.pressButton('Add');
  await preview.checkScreen('vault-add', 'Add to the vault');
  await preview.pressButton(/^Gallery/);
  for (const name of ['IMG_2073.jpg', 'IMG_2072.jpg', 'VID_2071.mp4']) {
    await preview.pressControl('checkbox', name);
  }
  await preview.checkScreen('vault-picker', 'Choose what to hide');
  await preview.setSimulatorCheckbox('Files hang', true);
  await preview.pressButton('Add 3 items');
  await preview.checkScreen('vault-progress', /Encrypting \d of 3/);
  await preview.setSimulatorCheckbox('Files hang', false);
  await preview.checkScreen('vault-originals', 'Delete 3 originals?');
  await confirmDeletion(preview);
  await expect(preview.simulator).toContainText('Gallery assets: 11');

  await preview.pressButton('IMG_2040.jpg');
  await preview.checkScreen('vault-photo', 'IMG_2040.jpg');
  await preview.pressButton(/^Next/);
  await expect(preview.phone.locator('video')).toBeVisible();
  await preview.pressButton('Unhide');
  await preview.checkScreen('vault-unhide', 'Unhide this item?');
  await preview.pressButton(/^To the gallery/);
  await expect(preview.simulator).toContainText('Gallery assets: 12');

  await preview.pressButton('Search by name');
  await preview.phone.getByPlaceholder('Search by name').fill('passport');
  await preview.checkScreen('vault-no-match', 'Nothing found');
  await preview.phone.getByPlaceholder('Search by name').fill('claim');
  await preview.pressButton('Insurance claim.txt');
  await preview.checkScreen('vault-document', 'Opens in another app');
});

test('the owner backs up, empties and restores the vault', async ({ preview }) => {
  await openVault(preview);
  await preview.pressButton('Vault options');
  await preview.checkScreen('vault-options', 'Select items');
  await preview.pressButton(/^Back up/);
  await preview.checkScreen('vault-backup', '6 items have no backup');
  await preview.pressButton('Back up to a folder');
  await preview.checkScreen('vault-backup-done', 'Everything is backed up');
  await preview.pressButton('Back');

  await chooseOption(preview, /^Select items/);
  await preview.pressButton('Select all');
  await preview.checkScreen('vault-selection', '15 selected');
  await preview.pressButton('Delete');
  await preview.checkScreen('vault-delete', 'Delete 15 items?');
  await confirmDeletion(preview);
  await preview.checkScreen('vault-empty', 'Nothing hidden yet');

  await chooseOption(preview, /^Restore from a backup/);
  await preview.pressButton('Choose the folder');
  await preview.checkScreen('vault-restore', 'That folder holds several backups');
  await preview.pressSimulatorButton('Delete older backups');
  await preview.pressSimulatorButton('Damage the backup');
  await preview.pressButton('Choose the folder');
  const [, code] = /demo backup: (\S+)/.exec(await preview.simulator.innerText());
  await preview.phone.getByRole('textbox').fill(code);
  await preview.checkScreen('vault-restore-code', 'Found 15 items');
  await preview.pressButton('Continue');
  await preview.checkScreen('vault-restore-result', '14 items restored');
  await preview.pressSimulatorButton('Add an old vault');
  await preview.pressButton('Done');
  await preview.checkScreen('vault-archive', '14 items in your old vault');
  await preview.pressButton('Restore');
  await preview.checkScreen('vault-restore-archive', 'Find your backup');
  await preview.pressButton('Restore');
  await preview.phone.getByRole('textbox').fill(code);
  await preview.pressButton('Continue');
  await preview.pressButton('Done');
  await expect(preview.getText(/^14 items · /)).toBeVisible();
  await expect(preview.getText(/in your old vault/)).toBeHidden();
});

test('the vault explains each failure', async ({ preview }) => {
  await openVault(preview);
  await preview.setSimulatorCheckbox('media', false);
  await preview.setSimulatorCheckbox('Limited photo access', true);
  await preview.pressSimulatorButton('Take 150 photos');
  await openGalleryPicker(preview);
  await preview.checkScreen('vault-picker-limited', 'Some photos aren’t shown');
  await preview.setSimulatorCheckbox('No space for files', true);
  await preview.pressControl('checkbox', 'IMG_2289.jpg');
  await preview.pressButton('Add 1 item');
  await preview.checkScreen('vault-failures', 'Nothing was added');
  await preview.pressButton('OK');
  await preview.setSimulatorCheckbox('No space for files', false);

  await openGalleryPicker(preview);
  await preview.pressControl('checkbox', 'IMG_2289.jpg');
  await preview.pressButton('Add 1 item');
  await expect(preview.getText('Delete the original?')).toBeVisible();
  await preview.pressSimulatorButton('Edit the newest photo');
  await confirmDeletion(preview);
  await preview.checkScreen('vault-original-changed', 'No original was deleted');
  await preview.pressButton('OK');

  await openGalleryPicker(preview);
  await preview.setSimulatorCheckbox('media', false);
  await preview.checkScreen('vault-picker-permission', 'Permission needed');
  await preview.pressButton('Use the phone’s picker');
  await preview.checkScreen('vault-original-remains', 'The original is still visible');
  await preview.pressButton('OK');

  await preview.setSimulatorCheckbox('Files fail', true);
  await openGalleryPicker(preview);
  await expect(preview.getText('The gallery didn’t load')).toBeVisible();
  await preview.pressButton('Back');
  await preview.pressButton('VID_2041.mp4');
  await preview.checkScreen('vault-video-failed', 'This item didn’t open');
  await preview.pressButton('Delete');
  await confirmDeletion(preview);
  await preview.pressButton('OK');
  await preview.checkScreen('vault-error', 'The vault didn’t open');
  await preview.setSimulatorCheckbox('Files fail', false);
  await preview.setSimulatorCheckbox('Files hang', true);
  await preview.pressButton('Try again');
  await preview.checkScreen('vault-loading', /^Encrypted$/);
  await preview.setSimulatorCheckbox('Files hang', false);
  await expect(preview.getText(GRID_TEXT)).toBeVisible();
});
