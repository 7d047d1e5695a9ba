import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withGradleProperties, withPlugins } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Android's default storage limit of 6 MB would fill up during a long festival. */
function raiseStorageLimit(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== PROPERTY_KEY);
    return { ...gradleConfig, modResults: [...otherItems, { type: 'property', key: PROPERTY_KEY, value: '256' }] };
  });
}

/** expo-notifications adds it, but local notifications do not need it and a free Apple account cannot sign it. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults['aps-environment'];
    return plistConfig;
  });
}

/** Extends `app.json`. */
export default function extendConfig({ config }: ConfigContext): ExpoConfig {
  return withPlugins(config as ExpoConfig, [raiseStorageLimit, removePushEntitlement]);
}
