import { validateFileName } from './fakeExternalFiles';
import type { FakePrivateFiles } from './fakePrivateFiles';
import type { Gallery, GalleryAsset, SourceFile } from '../../src/ports/gallery';
import type { GalleryWriter } from '../../src/ports/galleryWriter';
import { createEmitter } from '../../src/utils/emitter';

export interface FakeMedia {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
  durationMs?: number;
}

type FakeAsset = GalleryAsset & { mimeType: string };

const COPY_URI_PREFIX = 'file:///cache/picker/';

/** An asset's id is also the URI of its file in `FakePrivateFiles.externalFiles`. */
export class FakeGallery implements Gallery, GalleryWriter {
  /** Newest first. */
  assets: FakeAsset[] = [];
  needsMediaPermission = false;
  hasLimitedAccess = false;
  /** Stands for the owner's answer in the system's deletion dialog. */
  isDeletionAllowed = true;
  /** Stands for the owner's choice in the system's photo picker. */
  chooseAssets: () => Promise<FakeAsset[]> = async () => this.assets.slice(0, 1);
  /** When set, publishing stores this function's result as a new file, as iOS does. */
  copyDraft: ((bytes: Uint8Array) => Uint8Array) | null = null;
  private readonly changes = createEmitter<void>();
  readonly onChange = this.changes.subscribe;
  private drafts: FakeAsset[] = [];
  private fileCount = 0;

  constructor(private readonly privateFiles: FakePrivateFiles) {}

  addAsset(media: FakeMedia): GalleryAsset {
    const asset = this.storeFile(media);
    this.setAssets([asset, ...this.assets]);
    return asset;
  }

  /** Copies the lists of assets and drafts, without their files. */
  copyAssetsFrom(source: FakeGallery): void {
    this.assets = [...source.assets];
    this.drafts = [...source.drafts];
    this.fileCount = source.fileCount;
  }

  getBytes(assetId: string): Uint8Array {
    return this.privateFiles.externalFiles.get(assetId) ?? new Uint8Array();
  }

  async listAssets(limit: number): Promise<GalleryAsset[]> {
    await this.privateFiles.beforeOperation('list', 'content://media');
    return this.assets.slice(0, limit);
  }

  async getAssetFiles({ id }: GalleryAsset): Promise<SourceFile[]> {
    await this.privateFiles.beforeOperation('list', id);
    return [describeFile(findAsset(this.assets, id))];
  }

  async hasAsset(assetId: string): Promise<boolean> {
    return this.assets.some(({ id }) => id === assetId);
  }

  async deleteAssets(assetIds: string[]): Promise<void> {
    for (const assetId of assetIds) {
      await this.privateFiles.beforeOperation('delete', assetId);
      if (!this.isDeletionAllowed) {
        throw new Error('The deletion request was refused');
      }
      this.privateFiles.externalFiles.delete(assetId);
      this.setAssets(this.assets.filter(({ id }) => id !== assetId));
    }
  }

  async isAccessLimited(): Promise<boolean> {
    return this.hasLimitedAccess;
  }

  async extendAccess(): Promise<void> {
    this.hasLimitedAccess = false;
  }

  async pickCopies(): Promise<SourceFile[]> {
    return (await this.chooseAssets()).map((asset) => {
      const uri = COPY_URI_PREFIX + encodeURIComponent(asset.id);
      this.privateFiles.externalFiles.set(uri, this.getBytes(asset.id));
      return { ...describeFile(asset), uri, isTemporaryCopy: true };
    });
  }

  async deleteCopies(): Promise<void> {
    const { externalFiles } = this.privateFiles;
    [...externalFiles.keys()]
      .filter((uri) => uri.startsWith(COPY_URI_PREFIX))
      .forEach((uri) => externalFiles.delete(uri));
  }

  async createDraft(name: string, mimeType: string): Promise<string> {
    await this.privateFiles.beforeOperation('write', 'content://media');
    validateFileName(name);
    const draft = this.storeFile({ name, mimeType, bytes: new Uint8Array() });
    this.drafts.push(draft);
    return draft.id;
  }

  async publishDraft(draftUri: string): Promise<string> {
    await this.privateFiles.beforeOperation('rename', draftUri);
    const draft = findAsset(this.drafts, draftUri);
    const asset = { ...draft, name: this.getUnusedName(draft.name) };
    if (this.copyDraft) {
      const bytes = this.copyDraft(this.getBytes(draftUri));
      return this.addAsset({ name: asset.name, mimeType: asset.mimeType, bytes }).id;
    }
    this.drafts = this.drafts.filter((other) => other !== draft);
    this.setAssets([asset, ...this.assets]);
    return draftUri;
  }

  async deleteDrafts(): Promise<void> {
    for (const { id } of this.drafts) {
      await this.privateFiles.beforeOperation('delete', id);
      this.privateFiles.externalFiles.delete(id);
    }
    this.drafts = [];
  }

  private setAssets(assets: FakeAsset[]): void {
    this.assets = assets;
    this.changes.emit();
  }

  private storeFile({ name, mimeType, bytes, durationMs }: FakeMedia): FakeAsset {
    this.fileCount += 1;
    const id = `content://media/${this.fileCount}`;
    this.privateFiles.externalFiles.set(id, bytes);
    const kind = mimeType.startsWith('video/') ? 'video' : 'photo';
    return { id, kind, name, mimeType, durationMs: durationMs ?? null };
  }

  private getUnusedName(name: string): string {
    const existingNames = new Set(this.assets.map((asset) => asset.name));
    let candidate = name;
    for (let copyNumber = 1; existingNames.has(candidate); copyNumber += 1) {
      candidate = name.replace(/(\.\w+)?$/, ` (${copyNumber})$1`);
    }
    return candidate;
  }
}

function findAsset(assets: FakeAsset[], assetId: string): FakeAsset {
  const asset = assets.find(({ id }) => id === assetId);
  if (!asset) {
    throw new Error(`No asset with assetId ${assetId}`);
  }
  return asset;
}

function describeFile({ id, name, mimeType, durationMs }: FakeAsset): SourceFile {
  return { uri: id, name, mimeType, sizeBytes: null, durationMs, isTemporaryCopy: false };
}
