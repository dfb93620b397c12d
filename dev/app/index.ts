import { registerApp } from '@keenwell/mobile/register-app';
import { createServices } from '@keenwell/mobile/services/services';
import { simulatedHealthStore } from './simulated-health-store';

registerApp({ ...createServices(), healthStore: simulatedHealthStore });
