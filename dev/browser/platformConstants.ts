import {Platform} from 'react-native';

// The chart library reads this as it loads, and the browser renderer doesn't have it.
Object.assign(Platform, {constants: {reactNativeVersion: {major: 0, minor: 89, patch: 1}}});
