// toastify-react-native publishes TypeScript sources that do not compile in strict mode. tsconfig.json maps it here.

import type { ReactNode } from 'react';

export const Toast: { show(options: { type: 'success'; text1: string }): void };

export default function ToastManager(props: {
  useModal: boolean;
  duration: number;
  topOffset: number;
  config: { success: (toast: { text1: string }) => ReactNode };
}): ReactNode;
