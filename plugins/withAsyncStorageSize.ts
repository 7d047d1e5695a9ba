import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Android's default of 6 MB would fill up during a long festival. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== PROPERTY_KEY);
    return { ...gradleConfig, modResults: [...otherItems, { type: 'property', key: PROPERTY_KEY, value: '256' }] };
  });

export default withAsyncStorageSize;
