import { registerApp } from './register-app';
import { createServices } from './services/services';

registerApp(createServices());
