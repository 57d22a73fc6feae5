import font from '@fontsource-variable/plus-jakarta-sans/files/plus-jakarta-sans-latin-wght-normal.woff2';
import { useLayoutEffect, useMemo, useState } from 'react';
import { readerOf } from './reader';
import { styles } from './styles';
import { TripView } from './TripView';
import { watchTrip } from './watchTrip';

const STYLES = styles(font);

function Message({ title, children }) {
  return (
    <section className="message">
      <img src="/icon.svg" alt="" width="72" height="72" />
      <h1>{title}</h1>
      {children}
    </section>
  );
}

export function SharedPage({ token }) {
  const [language, setLanguage] = useState(/^fr\b/.test(navigator.language) ? 'fr' : 'en');
  const [{ trip, offline, ended }, setNews] = useState({});
  useLayoutEffect(() => watchTrip(token, setNews), [token]);
  useLayoutEffect(() => void (document.documentElement.lang = language), [language]);
  const reader = useMemo(() => readerOf(language), [language]);
  const { t } = reader;
  const other = language === 'fr' ? 'en' : 'fr';

  return (
    <div className={trip || ended ? 'news' : undefined}>
      <style>{STYLES}</style>
      {trip && <TripView trip={trip} offline={offline} reader={reader} />}
      {ended && (
        <Message title={t('sharedPage.ended.title')}>
          <p>{t('sharedPage.ended.body')}</p>
        </Message>
      )}
      {!trip && !ended && (
        <Message title="Mountain Ride">
          <progress aria-label={t('sharedPage.loading')} />
          {offline && <p role="status">{t('sharedPage.offline')}</p>}
        </Message>
      )}
      <button
        className="language"
        lang={other}
        aria-label={t('sharedPage.otherLanguage')}
        onClick={() => setLanguage(other)}
      >
        {other}
      </button>
    </div>
  );
}
