import type { Database } from '@/db/database';
import { updateSettings } from '@/db/repositories/settings-repository';
import { UserFacingError } from '@/domain/errors';
import { getLogoPath } from '@/domain/file-paths';
import { storeFiles } from '@/services/files/file-store';
import type { ServiceContext } from '@/services/service-context';
import { assertFeatureAllowed } from '@/services/tier/entitlement';

const LOGO_LONG_EDGE = 400;

/** Lets the user pick an image and stores it as the logo. Does nothing when they cancel. */
export async function pickLogo(context: ServiceContext): Promise<void> {
  const { database, platform } = context;
  await assertFeatureAllowed(database, 'branding');

  const pickedUri = await platform.pickers.pickImage();
  if (pickedUri === null) return;

  const image = await platform.images
    .resizeImage(pickedUri, { maxLongEdge: LOGO_LONG_EDGE, quality: 1, format: 'png' })
    .catch((cause: unknown) => {
      throw new UserFacingError(
        `failed to resize ${pickedUri}`,
        'Couldn’t use that image. Pick a JPEG or PNG, and check your free storage.',
        { cause },
      );
    });

  const logoFileId = database.createId();
  await storeFiles(
    context,
    [{ id: logoFileId, path: getLogoPath(logoFileId), sourceUri: image.uri }],
    (transaction) => updateSettings(transaction, { logoFileId }),
  );
}

export function removeLogo(database: Database): Promise<void> {
  return updateSettings(database, { logoFileId: null });
}
