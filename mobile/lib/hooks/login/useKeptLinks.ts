import { addEventListener, getLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { keepLinkIfSignedOut } from '@/lib/login/kept-links';

/** For the root layout, whose guard forgets a link when it shows Welcome in its place. */
export function useKeptLinks(): void {
  // Read while rendering, before the router replaces a browser's address.
  const [firstUrl] = useState(getLinkingURL);
  useEffect(() => {
    if (firstUrl) void keepLinkIfSignedOut(firstUrl);
    const links = addEventListener('url', ({ url }) => void keepLinkIfSignedOut(url));
    return () => links.remove();
  }, [firstUrl]);
}
