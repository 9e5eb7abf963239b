import type {Backend} from './client';

export const SETTING_NAMES = ['FIREBASE_PROJECT_ID', 'FIREBASE_API_KEY', 'PANEL_URL'] as const;

/** The Firebase project that a release build was configured for. */
export function configuredBackend(
  settings: Record<string, string | undefined>,
): Omit<Backend, 'persistence'> {
  const {FIREBASE_PROJECT_ID: projectId, FIREBASE_API_KEY: apiKey, PANEL_URL: panelUrl} = settings;
  if (!projectId || !apiKey || !panelUrl) {
    const missing = SETTING_NAMES.filter(name => !settings[name]);
    throw new Error(
      `Vanward was built without ${missing.join(', ')}. Set each in .env and build again.`,
    );
  }
  return {options: {projectId, apiKey}, panelUrl};
}
