import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Extends `app.json`. Android's default storage limit of 6 MB would fill up during a long festival. */
export default function raiseStorageLimit({ config }: ConfigContext): ExpoConfig {
  return withGradleProperties(config as ExpoConfig, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== PROPERTY_KEY);
    return { ...gradleConfig, modResults: [...otherItems, { type: 'property', key: PROPERTY_KEY, value: '256' }] };
  });
}
