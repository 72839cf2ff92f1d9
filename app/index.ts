// Hermes has no Intl.PluralRules, which i18next needs before its first text.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactNode } from 'react';
import { App } from './src/App';
import { phoneServices } from './src/services/phone';

function PhoneApp(): ReactNode {
  return createElement(App, { services: phoneServices });
}

void preventAutoHideAsync();
registerRootComponent(PhoneApp);
