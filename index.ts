import './src/platform/expo/installPolyfills';
import { createExpoServices } from './src/platform/expo/createExpoServices';
import { registerApp } from './src/registerApp';

registerApp(createExpoServices());
