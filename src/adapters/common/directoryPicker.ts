import type * as FileSystem from 'expo-file-system';
import { z } from 'zod';

/** The library rejects on dismissal, with the first code on Android and the second on iOS. */
const dismissalSchema = z.object({
  code: z.enum(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']),
});

type DirectoryPicker = Pick<typeof FileSystem.Directory, 'pickDirectoryAsync'>;

/** Resolves to the directory's URI; to null when the picker is dismissed. */
export async function pickDirectory(picker: DirectoryPicker): Promise<string | null> {
  try {
    return (await picker.pickDirectoryAsync()).uri;
  } catch (error) {
    if (dismissalSchema.safeParse(error).success) {
      return null;
    }
    throw error;
  }
}
