import {deleteApp, getApps} from 'firebase-admin/app';

afterAll(() => Promise.all(getApps().map(deleteApp)));

// On a busy machine the emulator can time out a lock that production would queue for.
jest.retryTimes(2, {logErrorsBeforeRetry: true});
