import type { ReactNode } from 'react';
import { useTexts } from '../i18n/texts';
import { useRuntime } from '../store/hooks';
import { Button } from './Button';
import { showToast } from './toasts';

/** Opens an official site in the browser: as a link that names it or, given a label, as the main button. */
export function SiteButton({ site, label }: { site: string; label?: string }): ReactNode {
  const { t } = useTexts();
  const { browser } = useRuntime().services;
  return (
    <Button
      look={label ? 'primary' : 'link'}
      icon="open-outline"
      label={label ?? t('common.openSite', { site })}
      onPress={() =>
        void browser.openPage(`https://${site}`).catch(() => showToast(t('common.siteFailed', { site })))
      }
    />
  );
}
