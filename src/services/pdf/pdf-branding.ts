import { getSettings } from '@/db/repositories/settings-repository';
import { darkenUntilLegible } from '@/domain/color-contrast';
import { getLogoPath } from '@/domain/file-paths';
import type { ResizeOptions } from '@/platform/images';
import type { PlatformServices } from '@/platform/platform';
import type { ServiceContext } from '@/services/service-context';
import { hasFeature } from '@/services/tier/entitlement';

import { readImageDataUri } from './pdf-images';

export interface PdfBranding {
  /** Empty until the business profile is filled in. */
  businessName: string;
  contactLines: string[];
  logoDataUri: string | null;
  /** For rules and other decoration; it can be as light as the paper. */
  accentColor: string;
  /** `accentColor`, darkened if text in it would not be legible. */
  accentTextColor: string;
  hasMadeWithLine: boolean;
}

const DEFAULT_ACCENT_COLOR = '#262626';
const LOGO_RESIZE_OPTIONS: ResizeOptions = { maxLongEdge: 360, quality: 1, format: 'png' };

async function readLogoDataUri(
  platform: PlatformServices,
  logoFileId: string | null,
): Promise<string | null> {
  if (logoFileId === null) return null;

  // Sync can deliver the setting before its file.
  const path = getLogoPath(logoFileId);
  if ((await platform.files.getByteSize(platform.files.getDocumentUri(path))) === null) return null;

  return readImageDataUri(platform, path, LOGO_RESIZE_OPTIONS);
}

/** Returns the letterhead that the current tier allows. */
export async function getPdfBranding({ database, platform }: ServiceContext): Promise<PdfBranding> {
  const settings = await getSettings(database);
  const hasBranding = await hasFeature(database, 'branding');
  const accentColor = hasBranding ? settings.brandColor : DEFAULT_ACCENT_COLOR;

  return {
    businessName: settings.businessName || settings.ownerName,
    contactLines: [settings.businessPhone, settings.businessEmail, settings.businessAddress].filter(Boolean),
    logoDataUri: hasBranding ? await readLogoDataUri(platform, settings.logoFileId) : null,
    accentColor,
    accentTextColor: darkenUntilLegible(accentColor),
    hasMadeWithLine: !hasBranding,
  };
}
