import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../../App';
import { createPreviewServices } from './createPreviewServices';
import { PhoneFrame, shouldShowPhoneFrame } from './PhoneFrame';

const parameters = new URLSearchParams(window.location.search);

if (shouldShowPhoneFrame(parameters)) {
  registerRootComponent(PhoneFrame);
} else {
  const services = createPreviewServices(parameters);
  registerRootComponent(() => createElement(App, { services }));
}
