import { App } from '@bidtayaar/app/src/App';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement, type ReactNode } from 'react';
import { browserServices } from './browserServices';

function Preview(): ReactNode {
  return createElement(App, { services: browserServices });
}

// Google sign-in comes back to this page in a pop-up, which only has to hand its address to the app.
if (new URLSearchParams(location.search).has('state')) maybeCompleteAuthSession();
else registerRootComponent(Preview);
