import { createAndroidDocumentViewer } from '../../../src/adapters/android/documentViewer';

describe('createAndroidDocumentViewer', () => {
  it('grants read access to a content URI', async () => {
    const startActivityAsync = jest.fn();
    const File = jest.fn((uri) => ({ contentUri: uri.replace('file://', 'content://app') }));

    await createAndroidDocumentViewer({ startActivityAsync }, { File })(
      'file:///a.pdf',
      'application/pdf',
    );

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://app/a.pdf',
      type: 'application/pdf',
      flags: 1,
    });
  });
});
