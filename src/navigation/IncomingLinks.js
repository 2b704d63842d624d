import { createContext, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLatestCallback, useOverlay } from '../components/ui';
import { isAppLink, parseItemLink } from '../domain/itemLink';
import { useDevice } from '../hooks/useDevice';
import { useOpenItemLink } from '../hooks/useOpenItemLink';

const IncomingLinkContext = createContext(null);

/** Holds the latest `furlong://` link until a signed-in user's navigator opens it. */
export function IncomingLinkProvider({ children }) {
  const { links } = useDevice();
  const [url, setUrl] = useState(null);

  useEffect(() => {
    const handleOpen = (openedUrl) => isAppLink(openedUrl ?? '') && setUrl(openedUrl);
    // Android rejects when the activity is gone, and then there is no link to open.
    links.getInitialUrl().then(handleOpen, () => {});
    return links.subscribe(handleOpen);
  }, [links]);

  return <IncomingLinkContext value={{ url, setUrl }}>{children}</IncomingLinkContext>;
}

/** Opens the held link. Mount it inside the signed-in navigator. */
export function IncomingLinkOpener() {
  const { url, setUrl } = useContext(IncomingLinkContext);
  const { closeSheet } = useOverlay();
  const openItemLink = useOpenItemLink();

  const openUrl = useLatestCallback(() => {
    setUrl(null);
    closeSheet();
    openItemLink(parseItemLink(url));
  });
  useEffect(() => {
    if (url) openUrl();
  }, [url, openUrl]);
  return null;
}

/** Tells a signed-out user that the held link opens after sign-in. */
export function IncomingLinkNotice() {
  const { t } = useTranslation('notifications');
  const { url } = useContext(IncomingLinkContext);
  const { showToast } = useOverlay();

  useEffect(() => {
    if (url) showToast({ message: t('link.signIn') });
  }, [url, showToast, t]);
  return null;
}
