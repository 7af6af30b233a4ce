import type { Blocker, Remedy } from './access';

const allowInBrowser = (permission: string): string =>
  `Open the site settings from the icon beside the address bar, allow ${permission}, then try again.`;

const STEPS: Record<Blocker, string> = {
  camera: allowInBrowser('Camera'),
  contacts: 'A browser cannot read contacts. Use the phone app.',
  denied: allowInBrowser('Location'),
  approximate:
    'Turn on precise location for this browser in the device’s settings, then try again. A computer may have none, so use a phone.',
  'services-off': 'Turn on location in the device’s settings, or use another browser.',
};

/** A page cannot open the browser's settings, so it can only say where they are. */
export function remedyFor(blocker: Blocker): Remedy {
  if (!window.isSecureContext) {
    return { steps: 'Browsers share the camera and location only with https pages. Open the https address.' };
  }
  return { steps: STEPS[blocker] };
}
