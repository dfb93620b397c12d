import './polyfills';
import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './en/account';
import { common } from './en/common';
import { community } from './en/community';
import { formal } from './en/formal';
import { reports } from './en/reports';
import { senior } from './en/senior';
import { sharing } from './en/sharing';
import { testsAndGames } from './en/tests-and-games';

const translation = {
  ...common,
  ...account,
  ...sharing,
  ...senior,
  ...testsAndGames,
  ...formal,
  ...reports,
  ...community,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void registerPlugin(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  // React Native renders strings as text, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
});
