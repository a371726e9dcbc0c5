import { expo } from './expo.mjs';

// Expo's way to write .expo/types/router.d.ts without starting the development server.
expo('customize', 'tsconfig.json');
